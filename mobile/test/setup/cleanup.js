// Deletes the temporary directories that a test file created.
import { removeTemporaryDirectories } from "../standIns/temporaryDirectories";

afterAll(removeTemporaryDirectories);

// A link to a route that this version of the app lacks opens Home.
import { Redirect } from "expo-router";

export default function NotFoundScreen() {
  return <Redirect href="/" />;
}

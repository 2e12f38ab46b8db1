// Hashing in JavaScript is too slow on Hermes for whole manuals, so expo-crypto does it natively.
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export async function calculateSha256(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

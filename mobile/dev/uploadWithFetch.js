// The upload of the files stand-ins: the multipart request that expo-file-system sends.

const BOUNDARY = "crewbinder-form-boundary";

function createPartHeader(disposition) {
  return `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n`;
}

export async function uploadWithFetch(fetch, fileBytes, request) {
  const { url, headers, parameters, mimeType, signal } = request;
  const fieldParts = Object.entries(parameters).map(
    ([name, value]) => `${createPartHeader(`name="${name}"`)}\r\n${value}\r\n`,
  );
  const fileHeader = createPartHeader('name="file"; filename="upload"');
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `${fieldParts.join("")}${fileHeader}Content-Type: ${mimeType}\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${BOUNDARY}--\r\n`);
  const response = await fetch(url, {
    method: "POST",
    headers: { ...headers, "Content-Type": `multipart/form-data; boundary=${BOUNDARY}` },
    body: Uint8Array.from([...prefix, ...fileBytes, ...suffix]),
    signal,
  });
  const responseHeaders = Object.fromEntries(response.headers);
  return { status: response.status, headers: responseHeaders, body: await response.text() };
}

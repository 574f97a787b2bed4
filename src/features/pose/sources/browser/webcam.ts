/** Asks for no size, because a browser crops the picture to give one. */
export async function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } });
}

export function closeWebcam(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export function isRefusal(error: Error): boolean {
  return error.name === 'NotAllowedError';
}

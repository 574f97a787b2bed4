import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';

import { type Picture, PICTURE_LONG_SIDE } from '@/features/pose/lib/picture';

export interface VideoFrame {
  picture: Picture;
  /** Milliseconds from the start of the video. */
  ts: number;
}

// ffmpeg would otherwise play text files and still pictures, and follow playlists to other files.
const VIDEO_FORMATS = 'mov,matroska,gif,avi,mpegts,mpeg,ogg,flv,asf,yuv4mpegpipe';
const PAM_HEADER = /^P7\nWIDTH (\d+)\nHEIGHT (\d+)\n[^]*?ENDHDR\n/;
const MAX_PAM_HEADER_LENGTH = 80;

function ffmpegArguments(path: string, fps: number): string[] {
  const side = PICTURE_LONG_SIDE;
  const scale = `scale='min(${side},round(${side}*dar))':'min(${side},round(${side}/dar))'`;
  return [
    ...['-nostdin', '-loglevel', 'error', '-threads', '1', '-format_whitelist', VIDEO_FORMATS],
    ...['-i', `file:${resolve(path)}`, '-map', '0:V:0', '-filter_threads', '1'],
    ...['-vf', `setpts=PTS-STARTPTS,fps=${fps},${scale}`, '-pix_fmt', 'rgba', '-threads', '1'],
    ...['-c:v', 'pam', '-f', 'image2pipe', '-'],
  ];
}

async function* splitPictures(stream: AsyncIterable<Buffer>): AsyncGenerator<Picture> {
  let unread: Buffer = Buffer.alloc(0);
  let draft: { picture: Picture; unfilled: Uint8Array } | null = null;
  for await (const chunk of stream) {
    unread = unread.length > 0 ? Buffer.concat([unread, chunk]) : chunk;
    while (unread.length > 0) {
      if (!draft) {
        const header = PAM_HEADER.exec(unread.toString('latin1', 0, MAX_PAM_HEADER_LENGTH));
        if (!header) break;
        const [width, height] = [Number(header[1]), Number(header[2])];
        const pixels = new Int32Array(width * height);
        draft = { picture: { pixels, width, height }, unfilled: new Uint8Array(pixels.buffer) };
        unread = unread.subarray(header[0].length);
      }
      const copied = unread.copy(draft.unfilled);
      unread = unread.subarray(copied);
      draft.unfilled = draft.unfilled.subarray(copied);
      if (draft.unfilled.length > 0) continue;
      yield draft.picture;
      draft = null;
    }
  }
}

function explain(complaints: string): string {
  if (/matches no streams/.test(complaints)) return 'it has no video track';
  if (/moov atom not found/.test(complaints)) return 'it is not a video, or was not fully saved';
  if (/not on whitelist|Invalid data found|Invalid argument/.test(complaints)) {
    return 'it is not a video';
  }
  return `ffmpeg could not decode it: ${complaints.trim().split('\n')[0] || 'it has no frames'}`;
}

/** Streams a video as a camera would give it: upright, scaled, and at a steady frame rate. */
export async function* decodeVideo(path: string, fps: number): AsyncGenerator<VideoFrame> {
  const ffmpeg = spawn('ffmpeg', ffmpegArguments(path, fps), { stdio: ['ignore', 'pipe', 'pipe'] });
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('ffmpeg was not found. Install it and put it on the PATH');
  });
  const closed = once(ffmpeg, 'close');
  const complaints = text(ffmpeg.stderr);
  let count = 0;
  try {
    for await (const picture of splitPictures(ffmpeg.stdout)) {
      yield { picture, ts: (count++ * 1000) / fps };
    }
    const [status] = await closed;
    if (status !== 0 || count === 0) throw new Error(explain(await complaints));
    if (/partial file|ended prematurely/.test(await complaints)) {
      throw new Error(`it is cut off after ${(count / fps).toFixed(1)} s`);
    }
  } finally {
    ffmpeg.kill();
  }
}

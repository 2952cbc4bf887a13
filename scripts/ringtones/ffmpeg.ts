import { spawnSync } from "node:child_process";

import { SAMPLE_RATE_HZ, type Signal } from "./synthesis/signal";

const RAW_FORMAT = ["-f", "f32le", "-ar", String(SAMPLE_RATE_HZ), "-ac", "1"];
const RAW_INPUT = [...RAW_FORMAT, "-i", "pipe:0"];
const RAW_OUTPUT = [...RAW_FORMAT, "pipe:1"];
/** Omits the encoder's version and fixes the Ogg serial number. */
const BIT_EXACT = ["-fflags", "+bitexact", "-flags:a", "+bitexact"];
const VORBIS_QUALITY = "5";
const MAX_OUTPUT_BYTES = 64_000_000;

function runFfmpeg(ffmpegArguments: string[], input?: Signal) {
  const { error, status, stdout, stderr } = spawnSync(
    "ffmpeg",
    ["-hide_banner", "-nostats", ...ffmpegArguments],
    { input, maxBuffer: MAX_OUTPUT_BYTES },
  );
  if (error) {
    throw new Error("Could not run ffmpeg, which must be on PATH", { cause: error });
  }
  if (status !== 0) {
    throw new Error(
      `ffmpeg ${ffmpegArguments.join(" ")} exited with ${status}:\n${String(stderr)}`,
    );
  }
  return { stdout, log: String(stderr) };
}

function toSignal(bytes: Buffer): Signal {
  // The copy starts at offset 0, which satisfies Float32Array's alignment.
  return new Float32Array(new Uint8Array(bytes).buffer);
}

function parseSummaryValue(log: string, pattern: RegExp): number {
  const value = pattern.exec(log)?.[1];
  if (!value) {
    throw new Error(`The ffmpeg log does not match ${pattern}:\n${log}`);
  }
  return Number(value);
}

export function encodeVorbis(signal: Signal, outputFile: string): void {
  const codec = ["-c:a", "libvorbis", "-q:a", VORBIS_QUALITY];
  runFfmpeg([...RAW_INPUT, ...codec, ...BIT_EXACT, "-y", outputFile], signal);
}

/** Decodes with libvorbis, which trims the last block to the length that the stream declares. */
export function decodeVorbis(inputFile: string): Signal {
  return toSignal(runFfmpeg(["-c:a", "libvorbis", "-i", inputFile, ...RAW_OUTPUT]).stdout);
}

export function removeFrequenciesBelow(signal: Signal, cutoffHz: number): Signal {
  const filter = `firequalizer=gain='if(lt(f,${cutoffHz}),-120,0)':delay=0.1`;
  return toSignal(runFfmpeg([...RAW_INPUT, "-af", filter, ...RAW_OUTPUT], signal).stdout);
}

/** Integrated loudness and true peak according to EBU R 128. */
export function measureLoudness(signal: Signal): { loudnessLufs: number; truePeakDb: number } {
  const filter = "ebur128=peak=true:framelog=verbose";
  const { log } = runFfmpeg([...RAW_INPUT, "-af", filter, "-f", "null", "-"], signal);
  return {
    loudnessLufs: parseSummaryValue(log, /I:\s+(-?[\d.]+) LUFS/),
    truePeakDb: parseSummaryValue(log, /Peak:\s+(-?[\d.]+) dBFS/),
  };
}

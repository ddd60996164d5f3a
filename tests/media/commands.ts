import { execFileSync } from 'node:child_process';

type Command = readonly string[];

export function getOptionValue(command: Command, option: string) {
  return command[command.indexOf(option) + 1];
}

export function replaceOptionValue(command: Command, option: string, value: string) {
  return command.with(command.indexOf(option) + 1, value);
}

export function isEncode(command: Command) {
  return command.includes('-b:v');
}

export function isSegmentEncode(command: Command) {
  return isEncode(command) && command.includes('-format_whitelist');
}

export function isAssembly(command: Command) {
  return command.includes('+faststart');
}

/** An LGPL build of FFmpeg, like the phone library, has neither libx264 nor libx265. */
export function hasEncoder(name: string) {
  return execFileSync('ffmpeg', ['-hide_banner', '-encoders']).includes(name);
}

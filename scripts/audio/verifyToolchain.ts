import { runCommand } from "./runCommand";
import { VOICES } from "./voices";

const LIST_VOICES_ARGUMENTS = {
  flite: ["-lv"],
  festival: ["--batch", "(print (voice.list))"],
};

async function readCommandOutput(command: string, commandArguments: string[]): Promise<string> {
  try {
    return (await runCommand(command, commandArguments)).stdout;
  } catch (cause) {
    throw new Error(`${command} must be installed and on PATH`, { cause });
  }
}

/** Both engines substitute their default voice for a missing one and still exit with status 0. */
export async function verifyToolchain(): Promise<void> {
  await readCommandOutput("ffmpeg", ["-version"]);

  for (const { engine, name } of Object.values(VOICES)) {
    const output = await readCommandOutput(engine, LIST_VOICES_ARGUMENTS[engine]);
    if (!output.split(/\W+/).includes(name)) {
      throw new Error(`The ${engine} voice ${name} must be installed`);
    }
  }
}

// Preloaded into a server process, where it answers each IPC message with the resource usage.
import process from "node:process";

process.on("message", ({ collectGarbage }) => {
  if (collectGarbage) globalThis.gc();
  const { rss, heapUsed, external } = process.memoryUsage();
  const { user, system } = process.cpuUsage();
  process.send({
    residentBytes: rss,
    heapBytes: heapUsed + external,
    cpuMs: (user + system) / 1_000,
  });
});
process.channel.unref();

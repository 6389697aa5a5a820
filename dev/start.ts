import concurrently from "concurrently";

const { result } = concurrently(
  [
    { name: "metro", command: "react-native start --no-interactive" },
    { name: "preview", command: "vite dev/preview --clearScreen false" },
    { name: "backend", command: "tsx dev/backend/start.ts" },
  ],
  { killOthersOn: ["failure"], prefixColors: "auto" },
);

result.catch(() => (process.exitCode = 1));

import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vite";

// Libraries ship their browser implementations as `.web.*` files. The app itself has none.
const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

const WORKLET_LIBRARY_PATTERN = /react-native-(reanimated|gesture-handler|worklets)/;

function createWorkletsPlugin(): Plugin {
  return {
    name: "worklets",
    async transform(code, filename) {
      if (filename.includes("node_modules") || !WORKLET_LIBRARY_PATTERN.test(code)) return null;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        plugins: ["react-native-worklets/plugin"],
        retainLines: true,
      });
      return result?.code;
    },
  };
}

const define = { __DEV__: "true", global: "globalThis", "process.env.JEST_WORKER_ID": "undefined" };

export default defineConfig({
  cacheDir: "../../node_modules/.vite",
  define,
  publicDir: "../../assets/sounds",
  oxc: { jsx: { runtime: "automatic" } },
  plugins: [createWorkletsPlugin()],
  resolve: { alias: [{ find: /^react-native$/, replacement: "react-native-web" }], extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { ".js": "jsx" },
      transform: { define },
    },
  },
  server: { host: "127.0.0.1" },
});

import { transformAsync } from "@babel/core";
import { defineConfig, type Plugin } from "vite";

// Libraries ship their browser implementations as `.web.*` files. The app itself has none.
const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

const define = {
  __DEV__: String(process.env.NODE_ENV !== "production"),
  global: "globalThis",
  "process.env.JEST_WORKER_ID": "undefined",
};

const moduleTypes = { ".js": "jsx" } as const;

const WORKLET_PATH_PATTERN = /\.tsx?$|react-native-gesture-handler.*\.js$/;
const WORKLET_CODE_PATTERN = /react-native-(reanimated|gesture-handler)|worklet/;

/** Runs Reanimated's Babel plugin, as Metro does. */
function createWorkletsPlugin(): Plugin {
  return {
    name: "worklets",
    transform: {
      filter: { id: WORKLET_PATH_PATTERN, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ["jsx"] },
          plugins: ["react-native-worklets/plugin"],
          retainLines: true,
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig({
  build: {
    rolldownOptions: {
      input: ["index.html", "phone.html"].map((file) => `${import.meta.dirname}/${file}`),
      moduleTypes,
    },
  },
  cacheDir: "../../node_modules/.vite",
  define,
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [createWorkletsPlugin()],
      resolve: { extensions },
      transform: { define },
    },
  },
  oxc: { jsx: { runtime: "automatic" } },
  plugins: [createWorkletsPlugin()],
  publicDir: "../../assets/sounds",
  resolve: { alias: [{ find: /^react-native$/, replacement: "react-native-web" }], extensions },
  server: { host: "127.0.0.1" },
});

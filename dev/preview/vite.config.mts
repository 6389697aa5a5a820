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

function createBabelPlugin(babelPluginName: string, filter: { id: RegExp; code?: RegExp }): Plugin {
  return {
    name: babelPluginName,
    enforce: "pre",
    transform: {
      filter,
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: filename.endsWith(".ts") ? [] : ["jsx"] },
          plugins: [babelPluginName],
          presets: ["@babel/preset-typescript"],
          retainLines: true,
        });
        return result?.code;
      },
    },
  };
}

// The same two Babel plugins as in babel.config.js.
const reactCompilerPlugin = createBabelPlugin("babel-plugin-react-compiler", {
  id: /(\.tsx|\/use\w+\.ts)$/,
});
const workletsPlugin = createBabelPlugin("react-native-worklets/plugin", {
  id: /\.tsx?$|react-native-gesture-handler.*\.js$/,
  code: /react-native-(reanimated|gesture-handler)|worklet/,
});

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
    include: ["react/compiler-runtime"],
    rolldownOptions: {
      moduleTypes,
      plugins: [workletsPlugin],
      resolve: { extensions },
      transform: { define },
    },
  },
  oxc: { jsx: { runtime: "automatic" } },
  plugins: [reactCompilerPlugin, workletsPlugin],
  publicDir: "../../assets/sounds",
  resolve: { alias: [{ find: /^react-native$/, replacement: "react-native-web" }], extensions },
  server: { host: "127.0.0.1" },
});

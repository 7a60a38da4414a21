/** Fails when a production bundle in `dist/` contains a module from the dev entry or the tests. */
import { globSync, readFileSync } from "node:fs";

const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|tests)\/|^\/?src\/.*\.test\./;

for (const platform of ["ios", "android"]) {
  const [sourceMapPath] = globSync(`dist/_expo/static/js/${platform}/*.map`);
  if (!sourceMapPath) {
    throw new Error(`dist/ has no source map for platform=${platform}`);
  }
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  const appSources = sources.filter((source) => /^\/?src\//.test(source));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (appSources.length === 0 || devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has ${appSources.length} app modules and these dev modules: ${devSources.join(", ")}`,
    );
  }
  console.log(`${platform}: ${appSources.length} app modules, none from dev/`);
}

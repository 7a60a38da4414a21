import ts from "typescript";

import { findWorkletViolations } from "./worklet-violations.ts";

const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd());
const violations = findWorkletViolations(ts.createProgram(fileNames, options));

console.log(violations.length > 0 ? violations.join("\n") : "Every worklet calls only worklets.");
process.exitCode = violations.length > 0 ? 1 : 0;

/**
 * Finds worklet code that works in Jest and in a browser, where every function shares one runtime, and throws on a
 * phone's UI thread.
 */
import ts from "typescript";

/** Calls whose function arguments, or whose options' `on...` callbacks, the Babel plugin turns into worklets. */
const WORKLET_CALL_PATTERN =
  /^(useAnimated\w+|useDerivedValue|useFrameCallback|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture|with(Timing|Spring|Decay|Repeat)|scheduleOnUI|runOnUI\w*)$/;
const WORKLET_SAFE_PATH_PATTERN =
  /\/node_modules\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//;

type FunctionNode = ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction | ts.MethodDeclaration;

function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isFunctionDeclaration(node) ||
    ts.isFunctionExpression(node) ||
    ts.isArrowFunction(node) ||
    ts.isMethodDeclaration(node)
  );
}

function hasWorkletDirective(block: ts.Node | undefined): boolean {
  const statement = block && (ts.isBlock(block) || ts.isSourceFile(block)) ? block.statements[0] : undefined;
  return statement !== undefined && /^["']worklet["'];?$/.test(statement.getText());
}

function getCalleeName(node: ts.Node): string {
  return ts.isCallExpression(node) ? node.expression.getText() : "";
}

function isWorklet(node: ts.Node): boolean {
  if (!isFunctionNode(node)) {
    return false;
  }
  const option = ts.isPropertyAssignment(node.parent) ? node.parent : node;
  const call = ts.isObjectLiteralExpression(option.parent) ? option.parent.parent : node.parent;
  const runsOnJsThread = ts.isObjectLiteralExpression(option.parent) && /\brunOnJS: true/.test(option.parent.getText());
  return (
    hasWorkletDirective(node.body) ||
    hasWorkletDirective(node.getSourceFile()) ||
    (WORKLET_CALL_PATTERN.test(getCalleeName(call)) && !runsOnJsThread)
  );
}

function isInsideWorklet(node: ts.Node): boolean {
  return ts.findAncestor(node, isWorklet) !== undefined;
}

function isWorkletSafe(declaration: ts.Node): boolean {
  return WORKLET_SAFE_PATH_PATTERN.test(declaration.getSourceFile().fileName) || isInsideWorklet(declaration);
}

/** The function that `node` calls, or that it passes on to be called, as in `points.map(scalePoint)`. */
function findCalledDeclaration(node: ts.Node, checker: ts.TypeChecker): ts.Node | undefined {
  if (ts.isCallExpression(node) || ts.isNewExpression(node)) {
    return checker.getResolvedSignature(node)?.declaration;
  }
  const isArgument = ts.isIdentifier(node) && ts.isCallExpression(node.parent) && node.parent.expression !== node;
  if (isArgument && getCalleeName(node.parent) !== "scheduleOnRN") {
    return checker.getTypeAtLocation(node).getCallSignatures()[0]?.declaration;
  }
  return undefined;
}

/** A worklet copies what it refers to when it is created, so a later declaration in the same scope is not there yet. */
function isCapturedTooEarly(node: ts.Identifier, checker: ts.TypeChecker): boolean {
  const declaration = checker.getSymbolAtLocation(node)?.valueDeclaration;
  const isBinding = declaration && (ts.isVariableDeclaration(declaration) || isWorklet(declaration));
  if (!isBinding || declaration.getSourceFile() !== node.getSourceFile() || declaration.pos < node.end) {
    return false;
  }
  const worklet = ts.findAncestor(node, (ancestor) => isWorklet(ancestor) && !isInsideWorklet(ancestor.parent));
  return ts.findAncestor(worklet?.parent, isFunctionNode) === ts.findAncestor(declaration.parent, isFunctionNode);
}

/** React Compiler moves a callback that uses no variable of its component or hook to an ordinary top-level function. */
function isOutlinedByCompiler(node: ts.Node, checker: ts.TypeChecker): boolean {
  const owner = ts.findAncestor(node, (ancestor) => ts.isSourceFile(ancestor.parent));
  const isCompiled = owner && ts.isFunctionDeclaration(owner) && /^(use)?[A-Z]/.test(owner.name?.text ?? "");
  if (!isCompiled || !ts.isArrowFunction(node) || isWorklet(node)) {
    return false;
  }
  const isInside = (child: ts.Node, parent: ts.Node) =>
    ts.findAncestor(child.parent, (ancestor) => ancestor === parent) !== undefined;
  const usesOwnerVariable = (child: ts.Node): boolean => {
    const declaration = (checker.getShorthandAssignmentValueSymbol(child) ?? checker.getSymbolAtLocation(child))
      ?.valueDeclaration;
    const isCaptured = declaration !== undefined && isInside(declaration, owner) && !isInside(declaration, node);
    return isCaptured || (child.forEachChild(usesOwnerVariable) ?? false);
  };
  return !usesOwnerVariable(node.body);
}

function describeViolation(node: ts.Node, checker: ts.TypeChecker): string | null {
  if (ts.isIdentifier(node) && isCapturedTooEarly(node, checker)) {
    return `a worklet captures ${node.text} before its declaration`;
  }
  if (isOutlinedByCompiler(node, checker)) {
    return "React Compiler moves this callback out of its worklet; call a top-level worklet instead";
  }
  const declaration = findCalledDeclaration(node, checker);
  return declaration && !isWorkletSafe(declaration)
    ? `a worklet calls ${getCalleeName(node) || node.getText()}, which is not a worklet`
    : null;
}

export function findWorkletViolations(program: ts.Program): string[] {
  const checker = program.getTypeChecker();
  const violations: string[] = [];

  function visitNode(node: ts.Node, isInWorklet: boolean): void {
    const violation = isInWorklet && describeViolation(node, checker);
    if (violation) {
      const file = node.getSourceFile();
      violations.push(`${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}: ${violation}`);
    }
    node.forEachChild((child) => visitNode(child, isInWorklet || isWorklet(node)));
  }

  for (const file of program.getSourceFiles().filter(({ fileName }) => !fileName.includes("/node_modules/"))) {
    visitNode(file, false);
  }
  return violations;
}

const typescript = require('typescript');

/** The Babel plugin also makes worklets of the inline callbacks of these hooks and gesture methods. */
const WORKLET_CALLEE_PATTERN =
  /^use(Animated\w+|DerivedValue|FrameCallback)$|^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;

function getCalleeName(node) {
  return node?.callee?.property?.name ?? node?.callee?.name ?? '';
}

function isWorkletNode(node) {
  if (!node.type.includes('Function')) return false;
  const hasDirective = node.body?.body?.[0]?.directive === 'worklet';
  return hasDirective || WORKLET_CALLEE_PATTERN.test(getCalleeName(node.parent));
}

function hasWorkletDirective(declaration) {
  return declaration.body?.statements?.[0]?.expression?.text === 'worklet';
}

/** Returns the TypeScript declaration of `identifier` if it names a function of this project. */
function findProjectFunction(identifier, parserServices) {
  const type = parserServices.getTypeAtLocation(identifier);
  if (type.getCallSignatures().length === 0) return null;
  // An animated ref is callable, but Reanimated hands it to the UI thread itself.
  if (type.aliasSymbol?.name === 'AnimatedRef') return null;
  const symbol = parserServices.getSymbolAtLocation(identifier);
  const { valueDeclaration } =
    symbol.flags & typescript.SymbolFlags.Alias
      ? parserServices.program.getTypeChecker().getAliasedSymbol(symbol)
      : symbol;
  const isInLibrary = valueDeclaration?.getSourceFile().fileName.includes('/node_modules/');
  return isInLibrary ? null : valueDeclaration;
}

/**
 * Reports a worklet that uses a function which does not exist on the UI thread. Such a call throws
 * on a phone, but works in Jest and in a browser.
 *
 * @type {import('eslint').Rule.RuleModule}
 */
const workletCallsRule = {
  meta: {
    messages: {
      notWorklet: "Mark {{name}} as a 'worklet', or call it through scheduleOnRN.",
      declaredLater: 'Declare {{name}} first: a worklet captures its values when it is defined.',
    },
  },
  create(context) {
    const { sourceCode } = context;

    function checkCapturedIdentifier(identifier) {
      if (getCalleeName(identifier.parent) === 'scheduleOnRN') return;
      const declaration = findProjectFunction(identifier, sourceCode.parserServices);
      if (!declaration) return;

      const report = { node: identifier, data: { name: identifier.name } };
      const isInSameFile = declaration.getSourceFile().fileName === context.filename;
      if (!hasWorkletDirective(declaration)) {
        context.report({ ...report, messageId: 'notWorklet' });
      } else if (isInSameFile && declaration.pos > identifier.range[0]) {
        context.report({ ...report, messageId: 'declaredLater' });
      }
    }

    return {
      ':function'(node) {
        if (!isWorkletNode(node)) return;
        for (const { identifier } of sourceCode.getScope(node).through) {
          checkCapturedIdentifier(identifier);
        }
      },
    };
  },
};

module.exports = { workletCallsRule };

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
 * Reports a worklet that uses a function or a value which does not exist on the UI thread. That
 * fails on a device, but can work in Jest and in a browser.
 *
 * @type {import('eslint').Rule.RuleModule}
 */
const workletCallsRule = {
  meta: {
    messages: {
      notWorklet: "Mark {{name}} as a 'worklet', or call it through scheduleOnRN.",
      declaredLater: 'Declare {{name}} first: a worklet captures its values when it is defined.',
      usedInParameter: "Read {{name}} in the body: a worklet's parameters cannot see its closure.",
    },
  },
  create(context) {
    const { sourceCode } = context;

    function findMessageId({ identifier, resolved, isValueReference }, workletNode) {
      // A type is erased, and a global has no declaration.
      const declaredIdentifier = resolved?.identifiers[0];
      if (!isValueReference || !declaredIdentifier) return null;
      if (identifier.range[0] < workletNode.body.range[0]) return 'usedInParameter';
      if (declaredIdentifier.range[0] > identifier.range[0]) return 'declaredLater';
      if (getCalleeName(identifier.parent) === 'scheduleOnRN') return null;
      const declaration = findProjectFunction(identifier, sourceCode.parserServices);
      return declaration && !hasWorkletDirective(declaration) ? 'notWorklet' : null;
    }

    return {
      ':function'(node) {
        if (!isWorkletNode(node)) return;
        for (const reference of sourceCode.getScope(node).through) {
          const { identifier } = reference;
          const messageId = findMessageId(reference, node);
          if (!messageId) continue;
          context.report({ node: identifier, messageId, data: { name: identifier.name } });
        }
      },
    };
  },
};

module.exports = { workletCallsRule };

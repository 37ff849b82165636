// Node and Chromium implement these APIs, so no test fails when the app uses one.
const message = 'Hermes does not implement this API.';
const missingIntlProperties = ['RelativeTimeFormat', 'DisplayNames', 'PluralRules', 'ListFormat', 'Segmenter'];
const iteratorHelperPattern = '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';
const iteratorCall =
  "[object.type='CallExpression'][object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
  "[object.callee.object.name!='Object']";
const elementOtherThanText = 'JSXElement[openingElement.name.name!=/Text$|^Fragment$/]';
const textNodeMessage = 'React Native renders a string only inside <Text>.';

export const hermesRules = {
  'no-restricted-globals': [
    'error',
    { name: 'crypto', message },
    { name: 'Iterator', message },
    { name: '__DEV__', message: 'Pass development adapters in from a dev entry point.' },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'localeCompare', message: 'Hermes creates a collator for each call. Reuse one Intl.Collator.' },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    ...missingIntlProperties.map((property) => ({ object: 'Intl', property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: `MemberExpression[property.name=${iteratorHelperPattern}]${iteratorCall}`, message },
    { selector: "Property[key.name='notation'][value.value='compact']", message },
    // JSX removes whitespace only when it contains a line break.
    { selector: `${elementOtherThanText} > JSXText[value=/\\S|^ +$/]`, message: textNodeMessage },
    {
      selector: `${elementOtherThanText} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
      message: textNodeMessage,
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Browser workarounds belong in dev/preview.',
    },
  ],
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      paths: [
        ...['lucide-react-native', 'date-fns', '@expo-google-fonts/inter', '@expo-google-fonts/barlow-condensed'].map(
          (name) => ({ name, allowTypeImports: true, message: 'Import a subpath: Metro bundles the whole index.' }),
        ),
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use ui/RecyclerList.' },
      ],
    },
  ],
};

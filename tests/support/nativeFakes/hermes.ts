// What Node has and a phone's JavaScript engine cannot be relied on for, so that using it fails here too.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  Reflect.deleteProperty(Intl, name);
delete Intl.supportedValuesOf;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

import ts from 'typescript';

type Schema = Record<string, unknown>;

interface AnswerSchemas {
  answers: Record<string, Schema>;
  errorSchema: Schema;
  /** The named interfaces that the others refer to. */
  components: Record<string, Schema>;
}

const CALLS = 'core/api/calls.ts';
const REFUSAL = 'core/api/refusal.ts';

/** JSON Schemas of the answers' types. Answers are built by the server, so they have types and no runtime schema. */
export function readAnswerSchemas(): AnswerSchemas {
  const options = { strict: true, module: ts.ModuleKind.Preserve, target: ts.ScriptTarget.ESNext, types: [] };
  const program = ts.createProgram([CALLS, REFUSAL], options);
  const checker = program.getTypeChecker();
  const components: Record<string, Schema> = {};

  function exported(file: string, name: string): ts.Symbol {
    const module = checker.getSymbolAtLocation(program.getSourceFile(file) as ts.SourceFile) as ts.Symbol;
    return checker.tryGetMemberInModuleExports(name, module) as ts.Symbol;
  }

  function objectSchema(type: ts.Type): Schema {
    const fields = type.getProperties();
    const values = type.getStringIndexType();
    const describe = (field: ts.Symbol): Schema => ({
      ...schemaOf(checker.getTypeOfSymbol(field)),
      description: ts.displayPartsToString(field.getDocumentationComment(checker)) || undefined,
    });
    return {
      type: 'object',
      properties: Object.fromEntries(fields.map((field) => [field.name, describe(field)])),
      required: fields.filter(({ flags }) => !(flags & ts.SymbolFlags.Optional)).map(({ name }) => name),
      additionalProperties: values && schemaOf(values),
    };
  }

  function unionSchema({ types }: ts.UnionType): Schema {
    const members = types.filter(({ flags }) => !(flags & ts.TypeFlags.Undefined)).map(schemaOf);
    const literals = members.flatMap((member) => (member.enum as unknown[] | undefined) ?? []).sort();
    const others = new Map(members.filter((member) => !member.enum).map((member) => [JSON.stringify(member), member]));
    const choices = [...(literals.length ? [{ enum: literals }] : []), ...others.values()];
    return choices.length === 1 ? (choices[0] as Schema) : { anyOf: choices };
  }

  function schemaOf(type: ts.Type): Schema {
    if (type.flags & ts.TypeFlags.BooleanLike) return { type: 'boolean' };
    if (type.isUnion()) return unionSchema(type);
    if (type.isStringLiteral() || type.isNumberLiteral()) return { enum: [type.value] };
    if (type.flags & (ts.TypeFlags.String | ts.TypeFlags.Number | ts.TypeFlags.Null))
      return { type: checker.typeToString(type) };
    const [item] = checker.getTypeArguments(type as ts.TypeReference);
    if (checker.isArrayType(type) && item) return { type: 'array', items: schemaOf(item) };
    if (!type.isClassOrInterface()) return objectSchema(type);
    components[type.symbol.name] ??= objectSchema(type);
    return { $ref: `#/components/schemas/${type.symbol.name}` };
  }

  const answers: Record<string, Schema> = {};
  for (const call of checker.getTypeOfSymbol(exported(CALLS, 'calls')).getProperties()) {
    const answer = checker.getTypeOfSymbol(call).getProperty('answer');
    if (answer) answers[call.name] = schemaOf(checker.getTypeOfSymbol(answer));
  }
  return { answers, errorSchema: schemaOf(checker.getDeclaredTypeOfSymbol(exported(REFUSAL, 'ApiError'))), components };
}

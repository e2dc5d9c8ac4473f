import { InvalidFields } from './refusal';

/** A `catch` handler that moves a record's field errors to the form fields they were typed in. */
export function reportUnder(formFields: Record<string, string>): (error: unknown) => never {
  return (error) => {
    if (!(error instanceof InvalidFields)) throw error;
    const renamed = Object.entries(error.fields).map(([name, why]) => [
      formFields[name] ?? name,
      why,
    ]);
    throw new InvalidFields(Object.fromEntries(renamed));
  };
}

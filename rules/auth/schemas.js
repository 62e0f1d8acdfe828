import { foldIdentifier } from '../common/input.js';
import { Problem } from '../common/problem.js';
import { field, joi } from '../common/schema.js';

export const CODE_LENGTH = 6;

export const codeField = () =>
  joi
    .string()
    .max(32)
    .custom(text => {
      const code = foldIdentifier(text);
      if (code.length !== CODE_LENGTH || /\D/.test(code)) throw new Problem('codeFormat');
      return code;
    });

export const codeRequestSchema = joi.object({ identifier: field.identifier().required() });
export const codeVerifySchema = codeRequestSchema.keys({ code: codeField().required() });

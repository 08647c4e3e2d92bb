import { commonStrings } from './commonStrings';
import { translateError } from './translateError';

it('translates an error by its code', () => {
    expect(translateError({ code: 'timeout' })).toBe(commonStrings.errors.timeout);
});

it('falls back to the general message for an unknown code', () => {
    expect(translateError('unlisted_code')).toBe(commonStrings.errors.unknown);
});

it('does not show the message of an error without a code', () => {
    expect(translateError(new TypeError('x is undefined'))).toBe(commonStrings.errors.unknown);
});

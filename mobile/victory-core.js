// Stands in for victory-core's root, which would bring every axis, scale and animation along with two primitives.
import * as Helpers from 'victory-core/es/victory-util/helpers';
import * as LineHelpers from 'victory-core/es/victory-util/line-helpers';
import * as UserProps from 'victory-core/es/victory-util/user-props';

export { Path } from 'victory-core/es/victory-primitives/path';
export { Helpers, LineHelpers, UserProps };

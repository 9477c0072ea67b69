import { sideOf } from '@domain/rules/queues';
import { sidedBy } from '../queues/policy';

export const withSide = sidedBy(sideOf, 'request');

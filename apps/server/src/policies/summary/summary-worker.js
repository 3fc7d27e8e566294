// The worker thread of policy-summaries.service.js.
import workerpool from 'workerpool';
import { renderPolicySummary } from './render-policy-summary.js';

workerpool.worker({ renderPolicySummary });

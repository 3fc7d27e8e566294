import {
  COVERAGE_ADD_ONS,
  LIABILITY_COVERAGE,
  SUM_INSURED_COVERAGES,
  THIRD_PARTY_LIMIT_SAR,
  TOWING_COVERAGE,
} from './coverage-catalogue.js';
import { formatMoney } from './formatting.js';
import { foldText } from './text.js';

const SEPARATE_LIMIT_COVERAGES = [LIABILITY_COVERAGE, TOWING_COVERAGE, ...COVERAGE_ADD_ONS];
const ALL_COVERAGES = [...SUM_INSURED_COVERAGES, ...SEPARATE_LIMIT_COVERAGES];

function findByItem(entries, item) {
  return entries.find((entry) => foldText(entry.item) === foldText(item));
}

/** Returns the coverage rows that a reviewer starts from. */
export function buildCoverageTemplate(type, vehicleValueSar) {
  const liabilityRow = { item: LIABILITY_COVERAGE.item, limitSar: THIRD_PARTY_LIMIT_SAR };
  if (type === 'third_party') return [liabilityRow];
  return [
    liabilityRow,
    ...SUM_INSURED_COVERAGES.map(({ item }) => ({ item, limitSar: vehicleValueSar })),
    { item: TOWING_COVERAGE.item, limitSar: null },
  ];
}

// A row that the reviewer renamed or added counts too when its limit equals the sum insured.
function findSumInsuredRows({ coverage, vehicle }) {
  const candidateRows = coverage.filter(
    (row) => row.limitSar && !findByItem(SEPARATE_LIMIT_COVERAGES, row.item),
  );
  const rowGroups = candidateRows
    .filter(
      (row) => findByItem(SUM_INSURED_COVERAGES, row.item) || row.limitSar === vehicle.valueSar,
    )
    .sort((first, second) => second.limitSar - first.limitSar)
    .map(({ limitSar }) => candidateRows.filter((row) => row.limitSar === limitSar));
  return rowGroups.find((rows) => rows.length > 1) ?? [];
}

/**
 * Prepares a policy's coverage for display. `sharedSumInsuredSar` is null unless at least two rows
 * share it, and `explanation` is null for an item that is not in the catalogue.
 */
export function describeCoverage(policy) {
  const sumInsuredRows = findSumInsuredRows(policy);
  return {
    sharedSumInsuredSar: sumInsuredRows[0]?.limitSar ?? null,
    rows: policy.coverage.map((row) => ({
      ...row,
      explanation: findByItem(ALL_COVERAGES, row.item)?.explanation ?? null,
      sharesSumInsured: sumInsuredRows.includes(row),
    })),
  };
}

export function findMissingAddOns(coverage) {
  return COVERAGE_ADD_ONS.filter((addOn) => !findByItem(coverage, addOn.item));
}

/** An empty limit defers to the insurer's policy; it must never read as unlimited. */
export function formatCoverageLimit(limitSar) {
  return limitSar ? formatMoney(limitSar) : 'حسب الوثيقة';
}

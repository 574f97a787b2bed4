import { countSelection, encodeSelection } from './fakeScreenTime';
import { fakeStorage } from './fakeStorage';

export function pickOf(items) {
  const { applicationCount, categoryCount, webDomainCount } = countSelection(items);
  return {
    tokens: items.length > 0 ? encodeSelection(items) : null,
    appCount: applicationCount,
    categoryCount,
    websiteCount: webDomainCount,
  };
}

export function seedSelection(items) {
  const updatedAt = '2027-01-01T10:00:00.000Z';
  const current = { ...pickOf(items), id: 'seeded', updatedAt, voided: false };
  fakeStorage.put('selection', { current, pending: null });
}

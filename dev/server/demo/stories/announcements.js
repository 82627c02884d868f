const TEILOR_ANNOUNCEMENTS = [
  {
    on: 340,
    title: 'Bariera citește de acum numerele de înmatriculare',
    body: 'Telecomenzile vechi mai funcționează o lună. Vă rugăm să vă adăugați mașinile în aplicație până atunci.',
  },
  {
    on: 18,
    title: 'Adunarea generală a proprietarilor',
    body: 'Ne vedem în prima joi a lunii viitoare, la ora 18:30, în holul blocului A. Discutăm bugetul și repararea aleii de la intrare.',
  },
  {
    on: 2,
    title: 'Refacem marcajele din parcare',
    body: 'Sâmbătă, între orele 9 și 14, vopsim locurile 1–60. Vă rugăm să vă mutați mașinile în spatele blocului C de vineri seara.',
  },
];

const SALCAMI_ANNOUNCEMENTS = [
  {
    on: 120,
    title: 'Parcarea se plătește din fondul asociației',
    body: 'Nu mai aveți nimic de plătit separat: suma apare pe lista de întreținere.',
  },
];

export function planAnnouncements({ daysAgo }, teilor, salcami) {
  const publishing =
    (complex) =>
    ({ on, ...words }) =>
      daysAgo(on, () =>
        complex.admin.actor.post(`/associations/${complex.id}/announcements`, words),
      );

  TEILOR_ANNOUNCEMENTS.forEach(publishing(teilor));
  SALCAMI_ANNOUNCEMENTS.forEach(publishing(salcami));
}

import { join } from 'node:path';
import { formOf } from '@ograda/api/test/support/client.js';
import sharp from 'sharp';
import { neighboursBy } from './moving-in.js';

const AT_THE_GATE = { lat: 47.16213, lng: 27.59842 };

// A thread's entries are [days ago, who, words], or [days ago, 'status', the new status].
const TEILOR_TICKETS = [
  {
    by: 'resident',
    on: 96,
    title: 'Interfonul de la scara B nu sună',
    description: 'De două zile curierii nu ne mai pot suna. Ușa se deschide doar cu cheia.',
    thread: [
      [95, 'admin', 'Firma de service a schimbat azi panoul. Ne spuneți dacă merge?'],
      [94, 'author', 'Merge, mulțumesc frumos!'],
      [94, 'status', 'closed'],
    ],
  },
  {
    by: 'dual',
    on: 41,
    title: 'Mașină abandonată pe locul 58',
    description: 'Un break gri, fără numere, stă acolo din primăvară.',
    thread: [
      [39, 'admin', 'Am anunțat Poliția Locală. Proprietarul are zece zile să o mute.'],
      [27, 'status', 'resolved'],
    ],
  },
  {
    by: 'resident',
    on: 23,
    title: 'Curge o țeavă în garaj',
    description: 'Picură deasupra locului 41 și s-a făcut deja baltă.',
    photos: ['leak'],
    thread: [
      [23, 'status', 'in_progress'],
      [21, 'admin', 'Instalatorul a schimbat garnitura. Vă mulțumim că ne-ați anunțat.'],
      [21, 'status', 'resolved'],
    ],
  },
  {
    on: 12,
    title: 'Liftul din blocul C se oprește între etaje',
    description: 'S-a întâmplat de două ori săptămâna aceasta, între etajele 3 și 4.',
  },
  {
    on: 8,
    title: 'Ușa de la ghenă nu se mai închide',
    description: 'Balamaua de sus este ruptă, iar noaptea intră pisicile.',
  },
  {
    by: 'resident',
    on: 5,
    title: 'Groapă și bec ars la intrare',
    description: 'Groapa de lângă barieră s-a adâncit, iar seara nu se vede: stâlpul e stins.',
    photos: ['pothole', 'lamp'],
    place: AT_THE_GATE,
    thread: [
      [4, 'admin', 'Mulțumim! Am pus un con lângă groapă și am cerut două oferte.'],
      [4, 'status', 'in_progress'],
      [4, 'author', 'Se poate schimba măcar becul până la sfârșitul săptămânii?'],
      [1, 'admin', 'Da, electricianul vine poimâine dimineață. Asfaltul, săptămâna viitoare.'],
    ],
  },
  {
    on: 1,
    title: 'Parcarea din spate este pe întuneric',
    description: 'Stâlpul de lângă blocul A nu se mai aprinde.',
    photos: ['lamp'],
  },
];

const SALCAMI_TICKETS = [
  {
    on: 2,
    title: 'Bariera se ridică foarte încet',
    description: 'Dimineața se face coadă până în stradă.',
  },
];

const photograph = (name) =>
  sharp(join(import.meta.dirname, `../photos/${name}.svg`))
    .jpeg()
    .toBuffer();

export function planTickets(stage, teilor, salcami) {
  for (const ticket of TEILOR_TICKETS) planTicket(stage, teilor, ticket);
  for (const ticket of SALCAMI_TICKETS) planTicket(stage, salcami, ticket);
}

function planTicket(stage, complex, { by, on, photos = [], place, thread = [], ...words }) {
  const admin = complex.admin.actor;
  const author = (complex[by] ?? stage.chance.pick(neighboursBy(complex, on))).actor;
  let path;

  stage.daysAgo(on, async () => {
    const form = formOf({ ...words, ...place, photos: await Promise.all(photos.map(photograph)) });
    path = `/tickets/${(await author.post(`/associations/${complex.id}/tickets`, form)).id}`;
  });
  for (const [day, who, text] of thread) {
    stage.daysAgo(day, () =>
      who === 'status'
        ? admin.patch(path, { status: text })
        : { admin, author }[who].post(`${path}/messages`, { body: text }),
    );
  }
}

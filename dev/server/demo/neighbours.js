const words = (text) => text.trim().split(/\s+/);

const GIVEN_NAMES = words(`
  Adrian Alexandra Alina Andreea Andrei Bianca Bogdan Camelia Cătălin Ciprian Claudia Constantin
  Cristina Dan Daniela Diana Dragoș Elena Florin Gabriela George Gheorghe Horia Ileana Ion Ionuț
  Irina Laura Lucian Mădălina Maria Marius Mihaela Mircea Monica Nicolae Oana Ovidiu Radu Raluca
  Răzvan Rodica Roxana Simona Sorin Ștefan Teodora Tudor Vasile Viorica Vlad`);
const FAMILY_NAMES = words(`
  Albu Anghel Apostol Avram Badea Bălan Barbu Bucur Chiriac Ciobanu Cojocaru Costache Crăciun
  Cristea Diaconu Dinu Dobre Drăgan Dumitrescu Enache Florea Georgescu Grigore Iancu Ionescu Lazăr
  Lungu Manea Mocanu Moldovan Munteanu Mureșan Neagu Nistor Niță Olteanu Oprea Păun Petrescu Popa
  Popescu Preda Roșu Rusu Sandu Sârbu Stan Stoica Șerban Tănase Toma Țurcanu Ungureanu Voicu`);
const COUNTIES = words('IS IS IS IS IS IS IS B B VS NT SV BT CJ');
const PLATE_LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';

/** Invents people and their cars, none of them twice. */
export function createNeighbours(chance) {
  const taken = new Set();
  function unique(draw) {
    const drawn = draw();
    if (taken.has(drawn)) return unique(draw);
    taken.add(drawn);
    return drawn;
  }

  const phone = () => unique(() => `+40700000${chance.between(100, 999)}`);

  function person() {
    const name = unique(() => `${chance.pick(GIVEN_NAMES)} ${chance.pick(FAMILY_NAMES)}`);
    const mailbox = name.normalize('NFD').replace(/\p{M}/gu, '').replace(' ', '.').toLowerCase();
    return { name, email: `${mailbox}@example.com`, phone: phone(), locale: 'ro' };
  }

  const plate = () =>
    unique(() => {
      const county = chance.pick(COUNTIES);
      const letters = Array.from({ length: 3 }, () => chance.pick(PLATE_LETTERS)).join('');
      return county + chance.between(10, county === 'B' ? 999 : 99) + letters;
    });

  return { person, phone, plate };
}

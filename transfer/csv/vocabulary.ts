import type { Unit } from '@/rules/records';
import { fold } from '@/utils/text';

/*
 * What headers and titles are called in English, French, German, Spanish, Italian and Dutch.
 * Names are compared as bare letters, so `Km-Stand`, `km_stand` and `KMSTAND` are one name.
 * A name must match whole: an unknown one leads to a question, never to a guess.
 */

export type NameTest = (name: string) => boolean;

const MAX_LENGTH = 60;

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

function matching(pattern: string): NameTest {
  const expression = new RegExp(pattern);
  return (name) => name.length <= MAX_LENGTH && expression.test(fold(name).replace(/[^a-z]/g, ''));
}

/** One of `cores`, with nothing around it but `qualifiers`. */
function named(cores: string, qualifiers = ''): NameTest {
  const extra = `${anyOf(`${qualifiers} optional of in en de del du di al van`)}{0,4}`;
  return matching(`^${extra}${anyOf(cores)}${extra}$`);
}

const containing = (words: string): NameTest => matching(anyOf(words));

const KILOMETRES = 'kms? kilomet(?:er|re|ro)s? kilometern chilometri';
const MILES = 'mi miles? meilen? millas? miglia mijl(?:en)?';
const UNITS = `${KILOMETRES} ${MILES}`;
const READING = 'readings? releve lectura lettura stand index';
const OF_THE_ODOMETER = `${UNITS} ${READING} value current actual actuel aktuell(?:er)? attuale
  huidige total[ei]?s? totaal gesamt end(?:ing|e)? eind fin(?:al|ale)? car vehicle vehicule`;

/**
 * Names of the odometer, surest first. The vaguer ones can also head a column of trip distances,
 * so they count only if that share of the column's values rises with the dates.
 */
export const ODOMETER_NAMES: { matches: NameTest; risingShare: number }[] = [
  {
    matches: named(
      `odo odomet(?:er|re|ro) compteur(?:kilometrique)? (?:km|kilometer|meilen|tacho|teller|zahler)stand
       tacho(?:meter)? kilometerzahler cuentakilometros contachilometri (?:km|kilometer)?teller`,
      `${OF_THE_ODOMETER} mileage kilometrage au`,
    ),
    risingShare: 0,
  },
  {
    matches: named(
      'mile?age kilometrage kilometraje chilometraggio laufleistung relevekilometrique',
      OF_THE_ODOMETER,
    ),
    risingShare: 0.5,
  },
  { matches: named(`${UNITS} ${READING}`, OF_THE_ODOMETER), risingShare: 0.75 },
];

const DATE = 'date datum fecha data';

/** Dates on which the odometer was not read. */
export const isOtherDate = containing(
  `added created updated modified entered export remind due next start enddate purchase sold expir
   format ajout echeance prochain debut achat erstellt fallig nachst kauf inici inizi proxim
   prossim scadenza compra toegevoegd volgende`,
);

const mentionsDate = containing(DATE);

export const DATE_NAMES: NameTest[] = [
  named(DATE, `${READING} time heure zeit uhrzeit hora ora tijd and et und y e fuelup fillup`),
  (name) => mentionsDate(name) && !isOtherDate(name),
  named('day when timestamp jour tag dia giorno dag'),
];

export const NOTE_NAMES: NameTest[] = [
  named(
    `notes? comments? remarks? memo commentaires? remarques? observations? (?:be|an)merkung(?:en)?
     notiz(?:en)? kommentare? notas? comentarios? observacion(?:es)? comment[oi] osservazioni
     annotazioni opmerking(?:en)? notities? commentaar`,
  ),
  named('description beschreibung descripcion descrizione omschrijving'),
];

export const CAR_NAMES: NameTest[] = [
  named(
    'car vehicle voiture vehicule fahrzeug auto coche vehiculo veicolo voertuig',
    'name id nom nombre nome naam',
  ),
  named(
    'plate registration immatriculation kennzeichen matricula targa kenteken',
    'licen[cs]e number',
  ),
];

export const UNIT_NAMES: NameTest[] = [
  named('distanceunits? odometerunits? distunit'),
  named('units? unite einheit unidad unita eenheid', 'distance distancia distanza'),
];

export const isUnit = named(UNITS);

/** A trip distance is no reading, but its header can tell the file's unit. */
export const isTripDistance = named(
  UNITS,
  `trip distance driven trajet parcourus partiel teil strecke distanz gefahrene? distancia
   recorridos parcial distanza percorsi parziali rit afstand gereden`,
);

/** A title or a header that marks a table of spending, where an odometer of 0 means none. */
export const isAboutCosts = containing(
  `cost price expense service maintenance cout prix depense entretien kosten preis ausgabe wartung
   precio gasto servicio prezzo spes[ae] servizio manutenzione prijs uitgave onderhoud`,
);

/** The title of a table whose odometers are not readings. */
export const isOtherTable = named(
  `trips? routes? trajets? fahrten rutas? viajes? viaggi percors[oi] ritten
   t[iy]res? pneus reifen neumaticos pneumatici banden
   valuations? estimations? bewertungen valoraciones valutazioni taxaties
   vehicles? vehicules? fahrzeuge? vehiculos? veicol[oi] voertuig(?:en)?
   reminders? rappels? erinnerungen recordatorios? promemoria herinneringen`,
  'road log records',
);

const KILOMETRE_WORD = new RegExp(`^${anyOf(`${KILOMETRES} (?:km|kilometer)stand`)}$`);
const MILE_WORD = new RegExp(`^${anyOf(`${MILES} meilenstand`)}$`);

/** "Mileage" is said of kilometres too, so it names no unit. "Kilométrage" does. */
export function unitNamedIn(text: string): Unit | null {
  const words = fold(text.replace(/([a-z])([A-Z])/g, '$1 $2')).split(/[^a-z]+/);
  if (words.some((word) => MILE_WORD.test(word))) return 'mi';
  return words.some((word) => KILOMETRE_WORD.test(word) || /(k|ch)ilomet/.test(word)) ? 'km' : null;
}

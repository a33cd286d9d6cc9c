// The words that give a number its meaning, in English, French and Dutch, without their accents.
// Each list is the source of a regular expression group; `_` in an entry is a space or a hyphen.

export const anyOf = (entries) =>
  `(?:${entries.trim().split(/\s+/).join('|').replaceAll('_', '[ -]')})`;

/** Name the number after them: "bay 214". */
export const LABEL = anyOf(`
  bay spot (?<![0-9]_)space slot stall floor level lvl deck row aisle lane zone area
  section sector block building gate door entrance exit barrier ramp pillar column lot
  flat apartment apt unit suite room house office garage box boxen pump charger
  machine meter terminal platform pier dock berth junction route bus tram line park parking permit
  ticket badge (?<!area_)code pin keypad buzzer intercom ext extension postcode zip ref reference plate
  reg registration model[e]? mileage odometer size pitch locker invoice claim facture dossier factuur
  place emplacement etage niveaux? sous_sol rangee allee travee secteur batiment bat porte
  portail entree sortie pilier appartement appart chambre bureau borne pompe quai voie ligne
  digicode interphone plaque immatriculation immat compteur kilometrage cp
  (?:parkeer)?(?:vak|vakken|plaats|plaatsen|plek|plekken|dek) verdieping laag rij gebouw blok
  poort deur hek ingang uitgang afrit slagboom kamer (?:laad)?paal pomp spoor perron lijn kenteken
  nummerplaat (?:kilometer|km_?|teller)stand huisnummer vergunning
  (?:toegangs|poort|deur|pin|zone|hek)code
`);

/** Says only that a number follows, so it names a short one and no more. */
export const NUMBER_WORD = anyOf('numbers? numeros? nummers? no nr n num');

/** Name the number before them: "20 minutes". */
export const UNIT = anyOf(`
  secs? seconds secondes? seconden mins? mn minutes? minuten minuut minuutjes? h hrs? hours?
  heures? u uur days? jours? dagen weeks? semaines? weken months? mois maanden years? ans jaar
  o'?_?clock ish times fois keer digits? chiffres? cijfers?
  mm cm m km kms k mi miles? mph kph kmh met(?:er|re)s? kilomet(?:er|re)s? yards? yds? feet ft
  inch(?:es)? pouces? kg kilos? tonnes? tons? lit(?:er|re)s? psi bars? kpa kwh? hp bhp ch cv pk cc
  volts? degrees? degres? graden percent procent
  euros? eur pounds? quid gbp p pence cents? centimes? chf francs? kr dkk sek nok pln zl czk kc uah
  nzd usd dollars? balles
`);

export const CURRENCY = anyOf('eur euros? gbp chf kr dkk sek nok pln czk uah nzd usd');

export const MONTH = anyOf(`
  jan(?:uary|vier|uari)? feb(?:ruary|ruari)? fev(?:rier)? mar(?:ch|s)? maart mrt apr(?:il)?
  avr(?:il)? may mai mei jun[ei]? juin jul[yi]? juil(?:let)? aug(?:ust|ustus)? aout
  sep(?:t|tember|tembre)? o[ck]t(?:ober|obre)? nov(?:ember|embre)? dec(?:ember|embre)?
`);

/** Come before a time of day, a short wait or a place: "until 1730", "in 10". */
export const PREPOSITION = anyOf(`
  at by from to until till til since before after around about between past in within for
  a de vers depuis avant apres entre dans om van tot sinds vanaf voor na rond tussen over binnen half
`);

/** Make a thing of a number: "the 308". */
export const DETERMINER = anyOf('the a an your la le une? votre ta de een jouw');

export const COLOUR = anyOf(`
  black white gr[ae]y silver red blue green noire? blanc(?:he)? grise? rouge bleue? verte?
  zwarte witte grijze zilveren rode blauwe groene
`);

export const MAKE = anyOf(`
  abarth alfa(?:_romeo)? audi bmw byd citroen cupra dacia daf ds ferrari fiat ford honda hyundai
  iveco jaguar jeep kia lada lexus mazda merc mercedes(?:_benz)? mg mini mitsubishi nissan opel
  peugeot polestar porsche renault rover saab scania seat skoda smart subaru suzuki tesla toyota
  vauxhall volkswagen volvo vw yamaha
`);

/** Follow the house number in English and French addresses. */
export const STREET = anyOf(`
  street st road rd avenue ave av lane drive way close court crescent square terrace gardens
  rue boulevard bd chemin impasse allee quai route cours place chaussee
`);

/** End a Dutch street's name, which the house number follows. */
export const STREET_ENDING = anyOf('straat laan weg plein gracht kade singel dijk dreef markt lei');

/** Join the parts of a dictated number and say nothing of their own. */
export const CONNECTOR = anyOf(`
  and then next followed by after that with plus dash hyphen dot point comma slash space
  is are it its s the my me first second middle last final finally rest part bit half digits?
  starts? starting begins? ends? ending comes goes here ok okay so um uh erm please pls thanks
  et puis ensuite suivi apres avec par tiret virgule espace c ca est sont le la les mon moi debut
  suite reste fin enfin finit termine commence derniers? premiers? chiffres? voila euh svp stp merci
  en dan daarna vervolgens gevolgd door met nog streepje streep punt komma spatie het zijn mijn mij
  eerst eerste laatste begint eindigt eind einde deel cijfers? slot tenslotte als eh aub bedankt
`);

/** Place a piece within a number that comes in several messages. */
export const SEQUENCE_WORD = anyOf(`
  then next followed starts? begins? ends? ending finish(?:es)? last(?:ly)? final(?:ly)? rest middle part bit digits?
  puis ensuite suivi debut suite commence fin enfin fini[rt] termine derniers? reste partie chiffres?
  dan daarna vervolgens begint eindigt einde? laatste deel cijfers? tenslotte
`);

/** Set two numbers apart as two things: "214 or 215". */
export const DIVIDER = anyOf(`
  or not to from until till til at in on of for than vs but
  ou pas a au de du dans sur pour mais tot van om op voor niet maar naar
`);

/** Announce a phone number and little else. */
export const STRONG_CUE = anyOf(`
  (?:my|his|her|our|mon|son|notre|mijn|m'?n|ons)_(?:number|num|numero|nummer|nr|no|digits|cell|06)(?!_(?:plate|d[e']))
  (?:phone|mobile|cell|contact)_(?:number|no) (?:telefoon|gsm_?|06_?)nummer
  area_code indicatif netnummer whats_?app telegram viber tel telephone gsm mob mobile mobiel portable
`);

/** Often come with a phone number, but also in "call 112" or "text me at 17:45". */
const WEAK_CUE = anyOf(`
  call ring text txt sms phone dial reach contact signal
  r?appell?e[rsz]? telephone[rz] contacte[rz] joindre joignable texto
  bel bellen app appen appje telefoon bereik(?:en|baar)?
`);

export const CUE = `(?:${STRONG_CUE}|${WEAK_CUE})`;

import type { TransportType } from '@daymark/core/bookings/transport';

import { entriesOf } from './language';

type Operators = {
  /** Undefined for operators that run both trains and buses. */
  type?: TransportType;
  /** Where nearly all their stops are, for a stop that the atlas lacks. */
  zone?: string;
  /** Other spellings follow a name after slashes. */
  names: string;
};

export const OPERATORS: Operators[] = [
  {
    type: 'train',
    names: `Amtrak, VIA Rail, Brightline, Eurostar, Thalys, European Sleeper, Leo Express, PeruRail, Inca Rail,
      Rocky Mountaineer, KiwiRail, NSW TrainLink, Queensland Rail, ONCF, Korail,
      CP Comboios de Portugal/Comboios de Portugal,
      China Railway, Taiwan High Speed Rail/THSR, Irish Rail/Iarnrod Eireann, Hellenic Train, Vietnam Railways,
      KTMB, Journey Beyond, Alaska Railroad, CFR Călători`,
  },
  {
    type: 'train',
    zone: 'Europe/London',
    names: `LNER/London North Eastern Railway, Avanti West Coast/Avanti, GWR, Great Western Railway, CrossCountry,
      TransPennine Express, ScotRail, Caledonian Sleeper, Southeastern, South Western Railway, Thameslink, Lumo,
      Greater Anglia, East Midlands Railway, Chiltern Railways, Transport for Wales, Hull Trains,
      Northern/Northern Trains, Southern/Southern Railway, Great Northern, Merseyrail,
      London Northwestern Railway, West Midlands Railway, Heathrow Express, Gatwick Express, Stansted Express`,
  },
  { type: 'train', zone: 'Europe/Berlin', names: 'Deutsche Bahn/DB/DB Fernverkehr, FlixTrain' },
  { type: 'train', zone: 'Europe/Paris', names: 'SNCF/SNCF Connect/SNCF Voyageurs, Ouigo' },
  { type: 'train', zone: 'Europe/Madrid', names: 'Renfe, Iryo' },
  { type: 'train', zone: 'Europe/Rome', names: 'Trenitalia, Italo, Trenord' },
  { type: 'train', zone: 'Europe/Vienna', names: 'ÖBB/OEBB, Westbahn' },
  {
    type: 'train',
    zone: 'Europe/Zurich',
    names: 'SBB/CFF, BLS, Zentralbahn, Rhaetian Railway/Rhatische Bahn',
  },
  { type: 'train', zone: 'Europe/Amsterdam', names: 'NS International, SNCB/NMBS' },
  {
    type: 'train',
    zone: 'Europe/Prague',
    names: 'České dráhy/Czech Railways, PKP Intercity/PKP, MÁV',
  },
  { zone: 'Europe/Prague', names: 'RegioJet' },
  { type: 'train', zone: 'Europe/Stockholm', names: 'SJ, DSB' },
  { type: 'train', zone: 'Asia/Kolkata', names: 'Indian Railways/IRCTC' },
  {
    type: 'train',
    zone: 'Asia/Tokyo',
    names: 'JR Central, JR East, JR West, JR Kyushu, JR Hokkaido, Odakyu, Kintetsu',
  },
  {
    type: 'bus',
    names: `FlixBus/Flix, Greyhound, Megabus, National Express, BlaBlaCar Bus/BlaBlaBus, ALSA, Itabus, MarinoBus,
      Rede Expressos, Eurolines, Lux Express, Ecolines, Peter Pan, Trailways, OurBus, RedCoach, Citylink,
      Bus Éireann, Aircoach, Willer Express/Willer, Cruz del Sur, ADO, Avanza, Terravision, Turbus,
      Primera Plus, ETN, Pullman Bus, Oltursa, Socibus, OnniBus, Vonlane, Intercape, Giant Ibis, KTEL`,
  },
  { type: 'bus', zone: 'Asia/Kolkata', names: 'APSRTC, GSRTC, KSRTC, MSRTC, RSRTC, TNSTC, UPSRTC' },
  {
    type: 'ferry',
    names: `DFDS, Stena Line, P&O Ferries, Brittany Ferries, Irish Ferries, Tallink/Tallink Silja, Viking Line,
      Color Line, Fjord Line, Finnlines, Scandlines, TT-Line, Corsica Ferries, Corsica Linea, Moby, Tirrenia,
      GNV/Grandi Navi Veloci, Grimaldi Lines, SNAV, Caremar, Baleària, Trasmed, Fred. Olsen Express,
      Naviera Armas, Jadrolinija, CalMac/Caledonian MacBrayne, Wightlink, Red Funnel, Interislander,
      Bluebridge, Spirit of Tasmania, TurboJET, Tokai Kisen, Eckerö Line, Smyril Line, Alilauro,
      Liberty Lines, La Méridionale, SeaLink, Steamship Authority, Lomprayah, Cotai Water Jet, Buquebus,
      Colonia Express`,
  },
  {
    type: 'ferry',
    zone: 'Europe/Athens',
    names:
      'Blue Star Ferries, SeaJets, Minoan Lines, Hellenic Seaways, ANEK Lines, Golden Star Ferries',
  },
  { type: 'ferry', zone: 'America/Vancouver', names: 'BC Ferries' },
  {
    type: 'cruise',
    names: `Royal Caribbean, Norwegian Cruise Line/NCL, MSC Cruises/MSC, Costa Cruises, Costa Crociere,
      Costa Croisières, Costa Cruceros, Costa Kreuzfahrten,
      Carnival Cruise Line/Carnival, Celebrity Cruises, Princess Cruises, Holland America Line/Holland America,
      Cunard, P&O Cruises, Disney Cruise Line, Virgin Voyages, AIDA, TUI Cruises, Viking Cruises, Hurtigruten`,
  },
];

/** Airlines' everyday names, each before its code. The atlas has the full ones. */
export const AIRLINE_SHORT_NAMES = `Delta DL, United UA, American AA, Southwest WN, JetBlue B6, Spirit NK,
  Frontier F9, Allegiant G4, WestJet WS, Lufthansa LH, Swiss LX, Austrian OS, KLM KL, Iberia IB, Vueling VY,
  Ryanair FR, easyJet U2, Wizz W6, Jet2 LS, Aer Lingus EI, TAP TP, SAS SK, Norwegian DY, Finnair AY, Condor DE,
  Eurowings EW, Transavia HV, Volotea V7, Aegean A3, Turkish TK, Pegasus PC, Emirates EK, Etihad EY, Qantas QF,
  Jetstar JQ, Virgin Atlantic VS, Virgin Australia VA, Cathay CX, Cathay Pacific CX, ANA NH, JAL JL, Peach MM,
  Scoot TR, IndiGo 6E, LATAM LA, Avianca AV, Copa CM, Volaris Y4, El Al LY, Saudia SV, Cebu Pacific 5J, Asiana OZ,
  LOT LO, China Southern CZ, China Eastern MU, Alaska Air AS, Alaska Flight AS, Viva Aerobus VB, Luxair LG, SunExpress XQ, Edelweiss WK, Wideroe WF`;

/** For the airlines that print their three-letter code in flight numbers. */
export const IATA_CODES_BY_ICAO = new Map(
  entriesOf(
    'EZY U2, EJU U2, EZS U2, RYR FR, WZZ W6, EXS LS, TOM BY, VLG VY, TRA HV, TVF TO, JAL JL, ANA NH',
  ).map((entry) => [entry.slice(0, 3), entry.slice(-2)]),
);

/** Kinds of train whose name comes before the number. */
export const TRAIN_BRANDS = `ICE, IC, EC, ECE, RE, RB, IR, RJ, RJX, NJ, FLX, TGV, TGV INOUI, INOUI, TGV Lyria, TER,
  Intercités, AVE, Avlo, Alvia, Avant, Vistadome, Shatabdi, Pendolino, Snabbtåg, Euromed, Frecciarossa, Frecciargento, Frecciabianca, Freccia, Regionale,
  Regionale Veloce, Intercity, Intercity Notte, EuroCity, EuroNight, Railjet, Nightjet, Alfa Pendular,
  Intercidades, EIP, EIC, Acela, Northeast Regional, Nozomi, Hikari, Kodama, Hayabusa, Sakura, Mizuho, Kagayaki,
  Romancecar, Narita Express, Skyliner, Haruka, Leonardo Express, Glacier Express, Bernina Express, RER, KTX, KTX-Sancheon,
  REX, CJX, TLK, Alaris, Talgo, Eurostar City, Lyria, Tsubasa, Komachi, Yamabiko, Hakutaka,
  Thunderbird, SRT, ITX, XPT`;

const HINTS: [TransportType, string][] = [
  ['flight', 'airport, flughafen, aeroport, aeropuerto, aeroporto, nonstop'],
  [
    'train',
    'station, platform, sleeper, carriage, hbf, gleis, wagen, gare, voiture, coche, binario, carrozza, centrale',
  ],
  [
    'bus',
    'bus station, coach station, bus terminal, coach terminal, bus stop, boarding point, dropping point, redbus, busbud, zob, gare routiere, estacion de autobuses, autostazione',
  ],
  ['ferry', 'port, pier, harbour, ferry terminal, ferry port, deck, hafen, gare maritime, molo'],
];

/** Words that suggest a vehicle when the text names none. */
export const TYPE_HINTS = new Map(
  HINTS.flatMap(([type, words]) => entriesOf(words).map((word) => [word, type] as const)),
);

/** The cues that name one type only. "Coach", "sleeper" and "boarding pass" occur with several. */
export const VEHICLE_NOUNS = new Set(
  entriesOf(`flight, flug, hinflug, ruckflug, vol, vuelo, volo,
    train, shinkansen, zug, nachtzug, tren, treno,
    bus, fernbus, autocar, autobus,
    ferry, hydrofoil, fahre, ferri, traghetto, aliscafo`),
);

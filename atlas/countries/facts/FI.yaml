language: finnish
english: Nearly everyone speaks good English.
weekend: [6, 7]
money:
  cards: Cards work everywhere, and some places refuse cash.
  cash: You will rarely need cash. Machines are marked Otto.
tipping:
  restaurants: Service is included, and no tip is expected.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112", note: "For medical advice, ring 116 117." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: Medicines are sold only at an apteekki.
customs:
  greeting: Say hei or moi, and give people room.
  dining: Lunch buffets start at 11 am and are the best value.
  dress: Shower before a sauna, which is usually nude and single-sex.
  shopHours: Supermarkets open daily and late. Many museums close on Mondays.
  alcohol: The drinking age is 18. Spirits and most wine are sold only at Alko, and shop sales stop at 9 pm.
  manners:
    - Take off your shoes in homes.
    - Silence in a conversation is normal.
safety:
  overview: Finland is very safe, and cold is the main danger.
  night: Cities are safe late, apart from weekend drunks.
  tips:
    - Do not walk on sea or lake ice without local advice.
    - Tell someone your route in Lapland.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/finland", asOf: 2026-08 }
transport:
  taxis: Fares vary by firm, so check the price or use Taksi Helsinki, Bolt or Uber.
  driving: Traffic keeps to the right. Watch for reindeer and elk. Speeding fines rise with income.
  trains: VR runs the trains, and Lapland sleepers sell out early.

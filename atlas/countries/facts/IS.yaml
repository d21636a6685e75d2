language: icelandic
english: Nearly everyone speaks excellent English.
weekend: [6, 7]
money:
  cards: Cards pay for everything, but fuel pumps need your PIN.
  cash: You are unlikely to need cash.
tipping:
  restaurants: Service is included, and no tip is expected.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. The hot tap may smell of sulphur.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Hospitals are far apart.
  pharmacies: Medicines are sold at an apótek, and villages may have none.
customs:
  greeting: Everyone goes by their first name.
  dining: Eating out is costly, and soup often comes with refills.
  dress: Bring waterproofs and swimwear in any season.
  shopHours: Many shops close by 6 pm, and rural ones keep short hours.
  alcohol: The drinking age is 20, and the state Vínbúðin shops sell the alcohol.
  manners:
    - Wash naked with soap before entering a pool.
    - Do not walk on moss. Driving off the road is illegal.
safety:
  overview: Crime is rare, and the dangers are weather, sea and volcanoes.
  night: Reykjavík is safe late, though loud at weekends.
  tips:
    - Check safetravel.is each day for storms, roads and eruptions.
    - Stay far from the waves at Reynisfjara.
    - Keep to paths near hot springs.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/iceland", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and costly, and Hreyfill and Hopp have apps.
  driving: Traffic keeps to the right. Highland F-roads need four-wheel drive. Hold car doors against the wind.
  trains: There are no trains.

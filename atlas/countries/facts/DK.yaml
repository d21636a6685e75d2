language: danish
english: Nearly everyone speaks excellent English.
weekend: [6, 7]
money:
  cards: Cards and phones pay for almost everything.
  cash: You will rarely need kroner in cash.
  taxes: Prices include 25% VAT.
tipping:
  restaurants: Service is included, and no tip is expected.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "112", fire: "112", note: "For the police when it is not urgent, ring 114." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Some restaurants charge for it.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. In Copenhagen, ring 1813 before going to an emergency department.
  pharmacies: A pharmacy is an apotek, and supermarkets sell mild painkillers.
customs:
  greeting: Say hej and use first names.
  dining: Open sandwiches are eaten with a knife and fork, herring first.
  dress: Dress is casual, with a windproof layer.
  shopHours: Most shops close by 6 or 7 pm, and earlier at weekends.
  alcohol: Bars serve from 18, and drinking in parks is allowed.
  manners:
    - Never stand or walk in a cycle lane.
    - Be on time, and keep silent in quiet carriages.
safety:
  overview: Denmark is very safe, apart from pickpockets in central Copenhagen.
  night: Cities are safe late, and Copenhagen's metro runs all night.
  tips:
    - Look for bicycles as you step off a bus.
    - Cannabis is illegal, in Christiania too.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/denmark", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, costly and take cards.
  driving: Traffic keeps to the right. Keep headlights on, and check for cyclists before turning right.
  trains: Buy DSB tickets before boarding. Orange fares are the cheap ones.

english: Most people speak English, as well as Papiamento, Dutch and Spanish.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: US dollars are accepted everywhere, so you need no florins.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add 10 to 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. It is distilled from the sea.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: There is one good hospital, and European health cards do not apply.
  pharmacies: A pharmacy is a botica.
customs:
  greeting: Say bon dia.
  dining: Book dinner ahead in winter.
  dress: Cover swimwear in town.
  shopHours: Many Oranjestad shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Taking shells, coral or sand is illegal.
    - Sunscreen with oxybenzone is banned, and so is cannabis.
safety:
  overview: Aruba is one of the safest Caribbean islands.
  night: Resort strips are safe at night.
  tips:
    - Do not swim on the rough north-east coast.
    - Leave nothing in a parked car.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/aruba", asOf: 2026-08 }
transport:
  taxis: There is no Uber, and taxi fares are fixed by the government.
  driving: Traffic keeps to the right. Much of Arikok park needs four-wheel drive.

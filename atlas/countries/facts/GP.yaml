language: french
english: English is limited outside hotels.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: Keep euros for markets and beach stalls.
tipping:
  restaurants: Service is included in restaurants, and a little more is optional.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "15", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Water cuts and boil notices are frequent, so keep bottled water.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: French state care applies, and accepts a European health card (EHIC). Take travel insurance too.
  pharmacies: Pharmacies show a green cross.
customs:
  greeting: Say bonjour on entering.
  dining: Lunch is the main meal.
  dress: Cover swimwear away from the beach.
  shopHours: Shops close on Saturday afternoon and Sunday.
  alcohol: The drinking age is 18. You mix your own ti-punch.
  manners:
    - Ask before photographing people.
safety:
  overview: Most visits are calm, though strikes can block roads.
  night: Avoid central Pointe-à-Pitre after dark.
  tips:
    - Rivers rise suddenly after rain.
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/guadeloupe", asOf: 2026-08 }
transport:
  taxis: Taxis are costly, so most visitors hire a car.
  driving: Traffic keeps to the right. Mountain roads are winding.

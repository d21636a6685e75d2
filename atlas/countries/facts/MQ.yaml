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
  isTapWaterSafe: true
  water: Tap water is safe to drink.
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
  night: Avoid central Fort-de-France after dark.
  tips:
    - Do not touch manchineel trees, often marked in red.
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/martinique", asOf: 2026-08 }
transport:
  taxis: Taxis are costly, so most visitors hire a car.
  driving: Traffic keeps to the right. Jams around the capital are long.

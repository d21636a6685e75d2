language: french
english: English is spoken almost everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: The euro is the currency, and US dollars are accepted.
tipping:
  restaurants: Check whether service is included, and add 5 to 10%.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "15", fire: "18", note: 112 also works. }
health:
  isTapWaterSafe: false
  water: Tap water is desalinated, but most people drink bottled.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: French state care applies, and accepts a European health card (EHIC). Take travel insurance too.
  pharmacies: Pharmacies show a green cross.
customs:
  greeting: Say bonjour or good morning first.
  dining: Book ahead in Grand Case.
  dress: Cover swimwear away from the beach.
  shopHours: Shops close for lunch and on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - There are no checks at the border with the Dutch side.
safety:
  overview: Theft from cars and robbery occur.
  night: Avoid Marigot's empty streets after dark.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/saint-martin", asOf: 2026-08 }
transport:
  taxis: Taxi fares are fixed by zone.
  driving: Traffic keeps to the right. Leave nothing in a parked car.

english: Most people speak English, as well as Papiamentu, Dutch and Spanish.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: US dollars are widely accepted. Keep small notes for beach fees.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "912", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. It is made from seawater.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: Willemstad has a modern hospital, and European health cards do not apply.
  pharmacies: A pharmacy is a botika.
customs:
  greeting: Say bon dia on entering.
  dining: Local stews are a lunchtime meal.
  dress: Cover swimwear in Willemstad.
  shopHours: Many shops shut on Sundays unless a cruise ship is in.
  alcohol: The drinking age is 18.
  manners:
    - Taking coral or shells is illegal.
    - Cannabis is illegal, unlike in the Netherlands.
safety:
  overview: Curaçao is generally safe, but cars are often broken into.
  night: Keep to busy parts of Willemstad at night.
  tips:
    - Leave nothing in a car at beaches.
    - Do not touch manchineel trees.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/curacao", asOf: 2026-08 }
transport:
  taxis: There is no Uber. Taxis have TX plates, and you should confirm the fare.
  driving: Traffic keeps to the right. After a crash, leave the car where it is and ring 199.

language: spanish
english: English is limited outside hotels.
weekend: [6, 7]
money:
  cards: Cards work in cities. If asked about cuotas, or instalments, say one.
  cash: Carry pesos for small towns, and use cash machines inside malls.
  taxes: Tourists are exempt from VAT on hotel rooms.
tipping:
  restaurants: A voluntary 10% is usually added, and you are asked first.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about 5,000 pesos.
emergency: { police: "123", ambulance: "123", fire: "123" }
health:
  isTapWaterSafe: false
  water: Tap water is safe in Bogotá and Medellín, but drink bottled on the coast and in villages.
  vaccines: The yellow fever vaccine is advised, and some parks and airlines ask for proof. Dengue and malaria occur in the lowlands.
  care: Private hospitals in the big cities are very good.
  pharmacies: A pharmacy is a droguería, and many deliver.
customs:
  greeting: Say buenos días before asking anything.
  dining: Lunch is the main meal, and the set menu is cheap.
  dress: Bogotá is cool and rather formal, and shorts are for the coast.
  shopHours: Shops open daily, and many museums close on Monday or Tuesday.
  alcohol: The drinking age is 18. Sales stop around elections.
  manners:
    - Do not joke about cocaine or Pablo Escobar.
safety:
  overview: The main tourist areas are manageable, but robbery is common and armed groups hold some rural and border regions.
  night: Take a booked ride after dark.
  tips:
    - Visitors are drugged and robbed through dating apps and in bars.
    - Keep your phone out of sight, and never resist.
    - Take your first day in Bogotá slowly, because of the altitude.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/colombia", asOf: 2026-08 }
transport:
  taxis: Never hail a cab in the street. Use Uber, Cabify or DiDi.
  driving: Traffic keeps to the right. Fly between regions, and avoid rural roads at night.

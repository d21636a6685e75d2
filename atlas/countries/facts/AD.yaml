language: catalan
english: Catalan is the official language, and Spanish and French get you further than English outside the ski resorts.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere.
  cash: Andorra uses the euro. Keep a little cash for mountain huts.
  taxes: Sales tax is low, but France and Spain limit how much alcohol and tobacco you take out.
tipping:
  restaurants: Tipping is optional. Leave 5 to 10% after a good meal.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "110", ambulance: "116", fire: "118", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: European health cards are not valid here, so take insurance that covers skiing and mountain rescue.
  pharmacies: Pharmacies show a green cross and take turns to open at night.
customs:
  greeting: Say bon dia on entering a shop.
  dining: Meals run late, as in Spain. A borda is a restaurant in an old stone barn.
  dress: Mountain clothes are fine everywhere.
  shopHours: Shops open until about 8 pm, and most open on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Andorra is its own country, so do not call it part of Spain.
safety:
  overview: Andorra has very little crime, and the mountains are the main risk.
  night: The towns are safe to walk at night.
  tips:
    - EU roaming does not apply, so check your phone plan before you cross.
    - Check the avalanche bulletin before leaving the pistes.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/andorra", asOf: 2026-08 }
transport:
  taxis: Taxis are few, so book by phone. Buses link the valleys.
  driving: Traffic keeps to the right. Winter tyres or chains are required in the snow season.
  trains: There is no railway. Coaches run from Barcelona and Toulouse.

language: portuguese
english: Creole is the everyday language, and English is spoken in resorts.
weekend: [6, 7]
money:
  cards: Cards work in resorts, and Visa most often.
  cash: Euros are taken on Sal and Boa Vista, but carry escudos elsewhere.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "132", ambulance: "130", fire: "131" }
health:
  isTapWaterSafe: false
  water: Drink bottled water, and take care at buffets, since stomach infections are common.
  vaccines: The hepatitis A vaccine is usually advised. Dengue occurs, so use insect repellent by day. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is limited on most islands. Take insurance that covers a medical flight out.
  pharmacies: Each town has a farmácia.
customs:
  greeting: Say bom dia to people you pass.
  dining: Meals are cooked to order, so allow time.
  dress: Cover swimwear away from the beach.
  shopHours: Shops close for lunch and on Sundays.
  alcohol: The drinking age is 18. Grogue is very strong.
  manners:
    - Keep lights off on turtle beaches.
safety:
  overview: The islands are mostly calm, with muggings in Praia.
  night: Take a taxi after dark in Praia and Mindelo.
  tips:
    - Obey beach flags, since currents are strong.
advisory:
  score: 2
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cabo-verde", asOf: 2026-08 }
transport:
  taxis: Shared minibuses are called aluguers. Agree taxi fares first.
  driving: Traffic keeps to the right. Many roads are cobbled.

language: french
english: French is the common language, and little English is spoken.
weekend: [6, 7]
money:
  cards: Cards work in Abidjan's hotels and malls.
  cash: Carry CFA francs in small notes, and euros to change.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "170", ambulance: "185", fire: "180" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Private clinics in Abidjan are good. Expect to pay first and claim on your insurance.
  pharmacies: City pharmacies are well stocked.
customs:
  greeting: Shake hands, and expect to be asked for your news.
  dining: A maquis is an open-air grill where you eat by hand.
  dress: People dress smartly.
  shopHours: Many shops shut on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Carry your passport for police checks.
safety:
  overview: The south is mostly calm, but avoid the borders with Mali and Burkina Faso.
  night: Do not walk over Abidjan's bridges or after dark.
  tips:
    - Sea currents are deadly.
advisory:
  score: 2
  reason: The main concerns are crime and terrorism in the north.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Use Yango or an orange metered taxi in Abidjan.
  driving: Traffic keeps to the right. Do not drive between towns after dark.

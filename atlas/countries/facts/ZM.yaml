english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in cities and lodges.
  cash: Carry kwacha, and recent US dollar notes for park fees.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a safari guide US$10 to US$20 a day.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Serious cases go to South Africa. Take insurance that covers a medical flight out.
  pharmacies: City pharmacies are well stocked.
  medicines: Diphenhydramine, found in Benadryl, is controlled, and visitors have been arrested for it.
customs:
  greeting: Ask how someone is before anything else.
  dining: Nshima is eaten with the right hand.
  dress: Dress modestly outside lodges.
  shopHours: Shops close early at weekends.
  alcohol: The drinking age is 18.
  manners:
    - Same-sex relations are illegal, and the penalties are severe.
safety:
  overview: Zambia is generally calm, with some theft in cities.
  night: Take a taxi after dark.
  tips:
    - Keep away from river banks, because of crocodiles and hippos.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/zambia", asOf: 2026-08 }
transport:
  taxis: Yango works in Lusaka. Elsewhere, agree the fare.
  driving: Traffic keeps to the left. Do not drive between towns after dark.

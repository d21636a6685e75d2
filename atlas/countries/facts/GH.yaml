english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in Accra's hotels and malls, but fraud is common.
  cash: Carry cedis, or use mobile money.
tipping:
  restaurants: Leave 5 to 10% in restaurants.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small tip, called a dash, is usual for porters.
emergency: { police: "112", ambulance: "112", fire: "112", note: "The police also answer on 191, and ambulances on 193." }
health:
  isTapWaterSafe: false
  water: Drink sealed bottled water.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Private clinics in Accra are adequate. Take insurance that covers a medical flight out.
  pharmacies: Use a licensed pharmacy, where malaria tests are cheap.
customs:
  greeting: Greet a group from right to left, shaking with your right hand.
  dining: Fufu and banku are eaten with the right hand.
  dress: Dress neatly. Camouflage clothing is illegal.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Never give, point or wave with your left hand.
    - Same-sex relations are illegal, and hostility is strong.
safety:
  overview: Ghana is generally calm, but avoid Bawku and the border with Burkina Faso.
  night: Take a ride after dark, and stay off beaches.
  tips:
    - The surf has strong rip currents.
    - Beware of romance and gold scams.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/ghana", asOf: 2026-08 }
transport:
  taxis: Uber, Bolt and Yango work in Accra.
  driving: Traffic keeps to the right. Do not drive between towns after dark.

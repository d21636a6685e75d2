english: English is official and common in towns.
weekend: [6, 7]
money:
  cards: Cards work in larger hotels.
  cash: Carry kwacha, and US dollars as a reserve.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "997", ambulance: "998", fire: "999" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the cities.
customs:
  greeting: Ask how someone is before anything else.
  dining: Nsima is eaten with the right hand.
  dress: Cover your knees in villages.
  shopHours: Shops close early at weekends.
  alcohol: The drinking age is 18.
  manners:
    - Same-sex relations are illegal.
safety:
  overview: Malawi is generally calm, though protests can turn violent.
  night: Do not walk after dark.
  tips:
    - Lake Malawi carries bilharzia, so get tested after swimming.
advisory:
  score: 2
  reason: The main concerns are crime and occasional unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/malawi", asOf: 2026-08 }
transport:
  taxis: Book a taxi through your hotel.
  driving: Traffic keeps to the left. Fuel runs short, and night driving is dangerous.

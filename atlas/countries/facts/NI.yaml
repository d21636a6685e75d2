language: spanish
english: English is limited, except on the Caribbean coast.
weekend: [6, 7]
money:
  cards: Cards work in cities.
  cash: Carry córdobas or clean, small US dollar notes.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "118", ambulance: "128", fire: "115" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, and malaria on the Caribbean side. You need a yellow fever certificate if you come from a country where it occurs.
  care: Managua has good private care, but elsewhere it is basic.
  pharmacies: Every town has a farmacia.
customs:
  greeting: Say buenas on entering.
  dining: A fritanga is a cheap evening grill.
  dress: Dress is light and casual.
  shopHours: Small shops shut on Sundays.
  alcohol: The drinking age is 18.
  smoking: Vapes may not be brought in.
  manners:
    - Do not discuss politics.
    - Drones are confiscated at the border.
safety:
  overview: Tourist towns are fairly calm, but critics of the government are jailed or expelled.
  night: Take a taxi after dark.
  tips:
    - Pacific beaches have rip currents.
advisory:
  score: 2
  reason: The main concerns are crime and the arbitrary enforcement of laws.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/nicaragua", asOf: 2026-08 }
transport:
  taxis: Book through your hotel, since street taxis are shared.
  driving: Traffic keeps to the right. Do not drive between towns after dark.

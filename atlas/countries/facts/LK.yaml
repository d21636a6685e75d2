english: English is widely spoken in tourist areas. Tamil is the language of the north and much of the east.
weekend: [6, 7]
money:
  cards: Cards work in hotels and supermarkets.
  cash: Carry rupees for tuk-tuks, guesthouses and buses.
tipping:
  restaurants: Most restaurants add 10%, and a little more in cash is welcome.
  taxis: Round a taxi fare up.
  hotels: Give a porter 200 to 500 rupees.
emergency: { police: "119", ambulance: "1990", fire: "110" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. There is no malaria. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals in Colombo are good. Expect to pay first and claim on your insurance.
  pharmacies: Every town has pharmacies, including the state Osu Sala.
customs:
  greeting: Say ayubowan with your palms together.
  dining: Rice and curry is eaten at lunch, with the right hand.
  dress: Cover shoulders and knees at temples, and remove shoes and hats.
  shopHours: Many businesses close on the monthly full-moon holiday.
  alcohol: The drinking age is 21, and none is sold on full-moon days.
  manners:
    - Never pose with your back to a Buddha. A Buddha tattoo can get you deported.
    - Same-sex relations are illegal.
safety:
  overview: Violent crime against visitors is rare, and roads and currents are the main dangers.
  night: Women should avoid empty beaches and streets after dark.
  tips:
    - Ask locally before swimming.
    - Do not lean out of trains.
    - Keep well away from wild elephants.
advisory:
  score: 2
  reason: The main concerns are crime and the risk of unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/sri-lanka", asOf: 2026-08 }
transport:
  taxis: Use PickMe or Uber, or a tuk-tuk with a meter.
  driving: Traffic keeps to the left. You need a local permit as well as your licence.
  trains: Reserved seats on hill country trains sell out a month ahead.

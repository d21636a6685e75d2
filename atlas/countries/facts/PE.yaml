language: spanish
english: English is spoken in Cusco's and Lima's tourist businesses, and little elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in cities, sometimes with a fee.
  cash: Carry small sol notes, and check change for fakes.
  taxes: Tourists are exempt from sales tax on hotel rooms.
tipping:
  restaurants: Leave about 10% in smarter restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a hotel porter about five soles. Trek porters and guides rely on tips.
emergency: { police: "105", ambulance: "106", fire: "116", note: "If there is no answer, try 911." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. The Amazon calls for the yellow fever vaccine and malaria advice.
  care: Private clinics in Lima and Cusco are good. Expect to pay first and claim on your insurance.
  pharmacies: Inkafarma and Mifarma are everywhere.
customs:
  greeting: Shake hands and say buenos días.
  dining: Lunch is the main meal, and the time for ceviche.
  dress: Bring layers for cold Andean nights.
  shopHours: Shops open daily. Machu Picchu tickets sell out weeks ahead.
  alcohol: The drinking age is 18. Alcohol hits harder at altitude.
  manners:
    - Ask before photographing people, and expect to pay a little.
    - Do not take coca leaves or antiquities home.
safety:
  overview: Theft is common in cities, and protests can close roads and railways.
  night: Miraflores and central Cusco are fine in the evening. Elsewhere, take a booked ride.
  tips:
    - Rest for two days on reaching Cusco or Puno.
    - Keep your phone away from car windows.
advisory:
  score: 2
  reason: The main concerns are crime and strikes that block roads.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/peru", asOf: 2026-08 }
transport:
  taxis: Taxis have no meters, so use Uber or Cabify.
  driving: Traffic keeps to the right. Use a reputable coach firm rather than driving.
  trains: PeruRail and Inca Rail serve Machu Picchu and limit luggage.

name: Christchurch
aka: [Ōtautahi]
depth: short
country: NZ
region: oceania
timeZone: Pacific/Auckland
at: [-43.5320, 172.6350]
categories: [city]
tagline: A garden city starting again
expect: >-
  The 2011 earthquake destroyed most of central Christchurch, which is now a mix of new low buildings, restored Gothic stone, murals and empty plots.
  It is flat, green and the usual start of a South Island trip. The cathedral and Canterbury Museum's main building are both still closed.
highlights: [A punt through the Botanic Gardens, A cathedral made of cardboard, An indoor Antarctic storm]
bestMonths: [1, 2, 3, 4, 10, 11, 12]
nights: [2, 3]
climate:
  highC: [23, 22, 20, 17, 15, 12, 11, 13, 15, 17, 19, 21]
  lowC: [12, 12, 10, 7, 4, 1, 1, 2, 4, 6, 8, 11]
  rainDays: [6, 6, 6, 7, 8, 9, 8, 8, 6, 7, 7, 7]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 22, accessMinutes: 12, advice: "The centre is easy on foot or by bicycle. Metro buses leave the Interchange, and route 8 joins the airport with the gondola." }
areas:
  - { name: Central City, at: [-43.5315, 172.6340], stay: true, about: "The rebuilt blocks along the Avon." }
  - { name: Harewood, at: [-43.4770, 172.5700], about: "Paddocks around the airport." }
  - { name: Port Hills, at: [-43.5780, 172.7350], about: "An old crater rim that ends at the sea." }
hubs:
  - { name: Christchurch Airport, is: airport, code: CHC, at: [-43.4890, 172.5390], by: bus, minutes: 35, how: "Buses 8 and 29 run to the Interchange." }
  - { name: Christchurch station, is: station, at: [-43.5398, 172.6080], by: taxi, minutes: 12, how: "The TranzAlpine uses a small station in Addington." }
dishes:
  - { name: Canterbury lamb, for: meal, about: "Grass-fed on the plains and served pink." }
  - { name: blue cod and chips, for: meal, about: "The South Island's favourite fish, wrapped in paper." }
  - { name: a cheese roll, for: snack, about: "Sliced bread rolled round cheese and onion, then toasted." }
sights:
  - { name: Christchurch Botanic Gardens, is: garden, area: Central City, at: [-43.5310, 172.6240], fame: 5, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:30", kids: great, everyDay: true,
      why: "Huge old trees in a loop of the Avon", about: "It has roses, glasshouses and a summer paddling pool." }
  - { name: International Antarctic Centre, is: museum, area: Harewood, at: [-43.4888, 172.5470], fame: 5, minutes: 170, tags: [science, animals], setting: indoor, price: 3, hours: "09:00-16:30", kids: great,
      why: "A blizzard room and rescued penguins", about: "Real expeditions leave for the ice from next door." }
  - { name: Quake City, is: museum, area: Central City, at: [-43.5283, 172.6322], fame: 4, minutes: 80, tags: [history, science], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "The earthquakes told by survivors", about: "Filmed accounts play beside the cathedral's fallen spire." }
  - { name: Punting on the Avon, aka: [Antigua Boat Sheds], is: boat, area: Central City, at: [-43.5340, 172.6283], fame: 4, minutes: 40, tags: [nature], setting: outdoor, price: 2, hours: "10:00-15:30", book: advised,
      why: "Poled past willows by a man in a boater", about: "Trips leave from striped sheds of 1882." }
  - { name: Christchurch Art Gallery, is: gallery, area: Central City, at: [-43.5306, 172.6312], fame: 4, minutes: 75, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Canterbury landscapes behind waved glass", about: "It served as emergency headquarters after the quakes." }
  - { name: Riverside Market, is: market, area: Central City, at: [-43.5338, 172.6340], fame: 4, minutes: 45, tags: [food], setting: indoor, price: 0, hours: "08:00-18:00", best: morning,
      why: "Local cheese, pies and dumplings", about: "The hall is built partly from salvaged brick and timber." }
  - { name: Christchurch Gondola, is: ride, area: Port Hills, at: [-43.5830, 172.7100], fame: 4, minutes: 90, tags: [views, nature], setting: mixed, price: 2, hours: "10:00-17:00", kids: great,
      why: "Plains, Alps and a drowned volcano", about: "Tussock walks start from the top station." }
  - { name: Cardboard Cathedral, is: church, area: Central City, at: [-43.5322, 172.6430], fame: 4, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-16:00; Su 12:00-16:00",
      why: "A nave of giant paper tubes", about: "Shigeru Ban designed it as a stand-in for the ruined cathedral." }
  - { name: The Arts Centre, aka: [Christchurch Arts Centre], is: quarter, area: Central City, at: [-43.5314, 172.6285], fame: 3, minutes: 50, tags: [architecture, shopping], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "Gothic quads where Rutherford studied", about: "The old university has been pieced back together." }
  - { name: Christchurch Tram, is: ride, area: Central City, at: [-43.5305, 172.6385], fame: 3, minutes: 55, tags: [history], setting: mixed, price: 2, hours: "09:00-17:00", kids: great,
      why: "Vintage cars past the new murals", about: "The loop runs down pastel New Regent Street." }
  - { name: Margaret Mahy Playground, is: park, area: Central City, at: [-43.5282, 172.6415], fame: 2, minutes: 55, tags: [adventure], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A whole block of slides and water jets", about: "Schoolchildren helped to design it." }
  - { name: Sumner Beach, is: beach, area: Port Hills, at: [-43.5660, 172.7590], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Walk through Cave Rock at low tide", about: "A surfers' suburb at the end of bus 3." }
  - { name: The Terrace, is: nightlife, area: Central City, at: [-43.5325, 172.6340], fame: 2, minutes: 60, tags: [nightlife], setting: mixed, price: 0, hours: "16:00-24:00", best: evening, kids: dull,
      why: "Balcony bars over the river", about: "Eels gather at the steps below." }
eateries:
  - { name: C1 Espresso, area: Central City, at: [-43.5350, 172.6403], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:30-20:30", kids: great, why: "Burgers delivered by pneumatic tube" }
  - { name: Little High Eatery, area: Central City, at: [-43.5357, 172.6408], cuisine: [international], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", why: "Family-run kitchens in one hall" }
  - { name: Twenty Seven Steps, area: Central City, at: [-43.5293, 172.6387], cuisine: [new-zealand], price: 3, serves: [dinner], hours: "Tu-Sa 17:00-22:00", book: advised, why: "Lamb and venison above the tram line" }
  - { name: Dimitris, area: Central City, at: [-43.5337, 172.6341], cuisine: [greek], price: 1, serves: [lunch], diets: [vegetarian], hours: "11:00-18:00", why: "The souvlaki the city queues for" }

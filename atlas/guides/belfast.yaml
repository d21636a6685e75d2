name: Belfast
aka: [Béal Feirste]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [54.5970, -5.9300]
categories: [city]
tagline: Shipyards, murals and snug pubs
expect: "Belfast is a compact red-brick city under green hills, frank about both the Titanic and the Troubles. It is welcoming and generally safe, though walls still divide some districts and much closes for the parades around 12 July. Pay in pounds, and expect a late start on Sundays."
highlights: [The slipway where Titanic was built, The murals by black taxi, A booth in the Crown]
bestMonths: [5, 6, 8, 9]
nights: [2, 3]
climate:
  highC: [8, 9, 11, 13, 16, 18, 20, 19, 17, 14, 11, 8]
  lowC: [2, 2, 3, 5, 7, 10, 12, 12, 10, 7, 4, 2]
  rainDays: [15, 12, 13, 11, 12, 11, 13, 13, 12, 14, 15, 15]
closingDays: Dec 25,Dec 26 off
transport: { mode: bus, kmh: 16, accessMinutes: 11, advice: "Pink Metro buses fan out from City Hall and take bank cards. For the Glider to the Titanic Quarter or the Falls, pay at the stop." }
areas:
  - { name: City centre, aka: [Cathedral Quarter], at: [54.5985, -5.9285], stay: true, about: "Linen warehouses and pub alleys round City Hall." }
  - { name: Titanic Quarter, at: [54.6085, -5.9090], about: "The old shipyard under two yellow cranes." }
  - { name: Queen's Quarter, at: [54.5835, -5.9350], stay: true, about: "Leafy streets round the university." }
  - { name: West Belfast, at: [54.6020, -5.9480], about: "The nationalist Falls and the unionist Shankill, side by side." }
  - { name: Cave Hill, at: [54.6430, -5.9430], about: "The basalt cliff north of the city." }
hubs:
  - { name: Belfast International Airport, is: airport, code: BFS, at: [54.6620, -6.2170], by: bus, minutes: 50, how: "Airport Express 300 runs to Grand Central." }
  - { name: George Best Belfast City Airport, is: airport, code: BHD, at: [54.6140, -5.8710], by: bus, minutes: 22, how: "Bus 600 takes a quarter of an hour." }
  - { name: Belfast Grand Central, is: station, at: [54.5945, -5.9385], by: walk, minutes: 10, how: "Dublin trains and coaches arrive just west of City Hall." }
dishes:
  - { name: an Ulster fry, for: meal, about: "A cooked breakfast with fried soda and potato bread." }
  - { name: champ, for: meal, diets: [vegetarian], about: "Mash with spring onions and a well of butter." }
  - { name: fifteens, for: snack, about: "An unbaked slice of biscuit, marshmallow and cherry." }
sights:
  - { name: Titanic Belfast, is: museum, area: Titanic Quarter, at: [54.6081, -5.9100], fame: 5, minutes: 160, tags: [history], setting: indoor, price: 3, hours: "10:00-17:00; Apr-Oct 09:00-18:00", kids: great, book: advised,
      why: "The ship's story, where she was built", about: "Galleries and a shipyard ride overlook the slipways, and the ticket covers the tender Nomadic." }
  - { name: Murals and peace wall, aka: [Falls Road, Shankill Road], is: quarter, area: West Belfast, at: [54.6003, -5.9470], fame: 5, minutes: 100, tags: [history, art], setting: outdoor, price: 0, hours: "08:00-18:00", daylight: true, kids: dull,
      why: "The Troubles, painted by both sides", about: "Gates in the wall still shut at night; a paid taxi tour adds a first-hand account." }
  - { name: Belfast City Hall, is: landmark, area: City centre, at: [54.5966, -5.9301], fame: 4, minutes: 55, tags: [architecture, history], setting: indoor, price: 1, hours: "10:00-17:00",
      why: "Edwardian swagger in marble", about: "An exhibition fills the ground floor, and the Titanic memorial is in the garden." }
  - { name: Crumlin Road Gaol, is: museum, area: West Belfast, at: [54.6088, -5.9423], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "10:30-16:30",
      why: "A Victorian prison used until 1996", about: "The route takes in the court tunnel and the condemned cell." }
  - { name: St George's Market, is: market, area: City centre, at: [54.5960, -5.9220], fame: 4, minutes: 55, tags: [food, shopping], setting: indoor, price: 0, hours: "Fr 08:00-14:00; Sa 09:00-15:00; Su 10:00-15:00", best: morning,
      why: "Filled sodas and live music", about: "Fish dominates on Fridays and crafts on Sundays." }
  - { name: Ulster Museum, is: museum, area: Queen's Quarter, at: [54.5823, -5.9353], fame: 4, minutes: 110, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Armada gold and an Egyptian mummy", about: "Irish painting and an even-handed Troubles gallery share the building." }
  - { name: Botanic Gardens, is: garden, area: Queen's Quarter, at: [54.5830, -5.9335], fame: 3, minutes: 45, tags: [nature], setting: mixed, price: 0, hours: "10:00-16:00",
      why: "A palm house older than Kew's", about: "The park adjoins the Tudor-style front of Queen's University." }
  - { name: Crown Liquor Saloon, is: nightlife, area: City centre, at: [54.5947, -5.9342], fame: 4, minutes: 50, tags: [architecture, nightlife], setting: indoor, price: 1, hours: "12:30-23:00", kids: no,
      why: "A gin palace with ten carved snugs", about: "The National Trust owns its tiles, mirrors and stained glass." }
  - { name: Cathedral Quarter pubs, aka: [Commercial Court], is: nightlife, area: City centre, at: [54.6017, -5.9272], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 0, hours: "16:00-24:00", best: evening, kids: no,
      why: "Fiddles and neon in cobbled entries", about: "Start at the Duke of York and follow Hill Street." }
  - { name: Cave Hill walk, aka: [Belfast Castle], is: hike, area: Cave Hill, at: [54.6428, -5.9422], fame: 3, minutes: 150, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "The lough, and Scotland if it is clear", about: "A muddy loop climbs from Belfast Castle to an unfenced clifftop fort." }
  - { name: W5, is: museum, area: Titanic Quarter, at: [54.6040, -5.9160], fame: 2, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "Fr-Su 10:00-16:00; Jul-Aug 10:00-17:00", kids: great,
      why: "Hands-on science for a wet day", about: "The Odyssey complex has floors of experiments and a climbing sculpture." }
  - { name: St Anne's Cathedral, is: church, area: City centre, at: [54.6028, -5.9285], fame: 2, minutes: 30, tags: [religion], setting: indoor, price: 1, hours: "Tu-Sa 10:30-16:00",
      why: "A steel spike through the roof", about: "The soft ground could not bear a stone spire." }
eateries:
  - { name: Mourne Seafood Bar, area: City centre, at: [54.5995, -5.9325], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "We-Sa 12:00-15:00,17:00-21:30", book: advised,
      why: "Carlingford oysters and chowder" }
  - { name: Maggie Mays, area: Queen's Quarter, at: [54.5873, -5.9325], cuisine: [cafe], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-21:00", kids: great,
      why: "An all-day fry for students" }
  - { name: The Morning Star, area: City centre, at: [54.5997, -5.9258], cuisine: [pub], price: 2, serves: [lunch, dinner], hours: "12:00-20:30",
      why: "Steak and champ in Pottinger's Entry" }
  - { name: Ox, area: City centre, at: [54.5992, -5.9218], cuisine: [fine-dining], price: 4, serves: [dinner], diets: [vegetarian], hours: "We-Sa 18:00-21:30", book: required, kids: no,
      why: "Seasonal tasting menus by the Lagan" }

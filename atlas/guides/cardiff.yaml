name: Cardiff
aka: [Caerdydd]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [51.4800, -3.1785]
categories: [city]
tagline: Castles, arcades and rugby crowds
expect: "Coal made Cardiff, and made one marquess rich enough to build two fantasy castles. The centre is flat and small, with a stadium in the middle and a park running out into the country. On international match days streets close and rooms vanish, and it is among the wettest of British cities."
highlights: [Gilded rooms in the castle, Welsh cakes off the griddle, Wales rebuilt house by house at St Fagans]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [9, 9, 11, 14, 17, 20, 22, 21, 19, 15, 12, 9]
  lowC: [3, 3, 4, 6, 9, 11, 13, 13, 11, 8, 5, 3]
  rainDays: [16, 12, 12, 11, 11, 10, 11, 12, 12, 15, 16, 15]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: bus, kmh: 18, accessMinutes: 12, advice: "Walk the centre and tap a bank card on buses. The Bay is ten minutes away by bus or train, or longer by river boat from Bute Park." }
areas:
  - { name: City centre, at: [51.4810, -3.1790], stay: true, about: "Arcades and pubs between the castle and the station." }
  - { name: Cardiff Bay, at: [51.4640, -3.1640], stay: true, about: "The coal docks, dammed into a freshwater lake." }
  - { name: St Fagans, at: [51.4870, -3.2725], about: "A village on the western edge." }
  - { name: Tongwynlais, at: [51.5340, -3.2530], about: "Beech woods at the mouth of the Valleys." }
hubs:
  - { name: Cardiff Central, is: station, at: [51.4760, -3.1790], by: walk, minutes: 7, how: "London is under two hours away, and St Mary Street is round the corner." }
  - { name: Cardiff Airport, is: airport, code: CWL, at: [51.3985, -3.3395], by: train, minutes: 60, how: "A shuttle bus meets hourly trains at Rhoose." }
dishes:
  - { name: Welsh cakes, for: snack, about: "Flat, spiced currant cakes cooked on a bakestone." }
  - { name: cawl, for: meal, about: "Lamb and leek broth with bread and cheese." }
  - { name: Glamorgan sausages, for: meal, diets: [vegetarian], about: "Cheese and leek rolled in breadcrumbs." }
sights:
  - { name: Cardiff Castle, aka: [Castell Caerdydd], is: castle, area: City centre, at: [51.4815, -3.1808], fame: 5, minutes: 130, tags: [history, architecture], setting: mixed, price: 2, hours: "10:00-17:00", kids: great, effort: moderate,
      why: "Roman wall, Norman keep, Victorian gold", about: "William Burges decorated the apartments, and wartime shelters run inside the ramparts." }
  - { name: St Fagans National Museum of History, is: museum, area: St Fagans, at: [51.4870, -3.2725], fame: 5, minutes: 200, tags: [history, local-life], setting: mixed, price: 0, hours: "10:00-16:00; Apr-Oct 10:00-17:00", kids: great,
      why: "Forty Welsh buildings in one park", about: "Farms, a chapel and ironworkers' cottages were moved here stone by stone." }
  - { name: Cardiff Bay waterfront, aka: [Wales Millennium Centre, Mermaid Quay], is: quarter, area: Cardiff Bay, at: [51.4640, -3.1635], fame: 4, minutes: 75, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Slate, copper and giant poetry", about: "The walk passes the opera house and the Norwegian church where Roald Dahl was christened." }
  - { name: National Museum Cardiff, is: museum, area: City centre, at: [51.4857, -3.1772], fame: 4, minutes: 110, tags: [art, science], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:00", kids: great,
      why: "Two sisters' Monets, and a mammoth", about: "Impressionists hang above the natural history galleries.", tip: "The building needs repairs, so check for closures." }
  - { name: Principality Stadium, aka: [Millennium Stadium], is: stadium, area: City centre, at: [51.4782, -3.1826], fame: 4, minutes: 80, tags: [sport], setting: mixed, price: 2, hours: "10:00-16:00", book: required,
      why: "Run out of the dragon's mouth", about: "Tours of the home of Welsh rugby pause around matches and concerts." }
  - { name: Victorian arcades, aka: [Castle Arcade], is: shop, area: City centre, at: [51.4805, -3.1805], fame: 4, minutes: 50, tags: [shopping, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:30; Su 11:00-16:00",
      why: "Seven glass-roofed passages", about: "They shelter cheese shops, barbers and a record shop founded in 1894." }
  - { name: Cardiff Market, is: market, area: City centre, at: [51.4800, -3.1787], fame: 3, minutes: 35, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00", best: morning,
      why: "Bakestones under an iron roof", about: "The galleried hall of 1891 stands on the site of the gallows." }
  - { name: Bute Park, is: park, area: City centre, at: [51.4850, -3.1870], fame: 3, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "07:30-16:00; Apr-Sep 07:30-19:00", everyDay: true,
      why: "Champion trees along the Taff", about: "Stone animals climb over the wall beside its gate." }
  - { name: Castell Coch, is: castle, area: Tongwynlais, at: [51.5358, -3.2548], fame: 3, minutes: 70, tags: [architecture], setting: mixed, price: 2, hours: "Feb-Dec 10:00-16:00", kids: great, effort: moderate,
      why: "Pointed turrets in a beech wood", about: "The marquess's seldom-used retreat is painted with Aesop's fables." }
  - { name: Senedd, is: landmark, area: Cardiff Bay, at: [51.4638, -3.1620], fame: 2, minutes: 35, tags: [architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:30-16:00",
      why: "A parliament under a cedar wave", about: "Richard Rogers put the public on top of the politicians." }
  - { name: Techniquest, is: museum, area: Cardiff Bay, at: [51.4627, -3.1675], fame: 2, minutes: 110, tags: [science], setting: indoor, price: 2, hours: "Sa,Su 10:00-17:00; Jul 20-Aug 10:00-17:00", kids: great,
      why: "A hundred experiments to try", about: "The science centre is aimed at primary-age children." }
  - { name: Llandaff Cathedral, is: church, area: City centre, at: [51.4957, -3.2180], fame: 2, minutes: 40, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:30-15:30; Su 13:00-15:30",
      why: "Epstein's Christ on a concrete arch", about: "The medieval church in a hollow was rebuilt after a 1941 bomb." }
eateries:
  - { name: The Potted Pig, area: City centre, at: [51.4803, -3.1797], cuisine: [british], price: 3, serves: [lunch, dinner], hours: "We-Sa 12:00-14:00,18:00-21:00", book: advised,
      why: "Pork and gin in a bank vault" }
  - { name: Asador 44, area: City centre, at: [51.4797, -3.1808], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-21:30", book: advised,
      why: "Welsh lamb over Spanish charcoal" }
  - { name: Pettigrew Tea Rooms, area: City centre, at: [51.4813, -3.1845], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "10:00-16:00",
      why: "Cake in the park's gate lodge" }
  - { name: Vegetarian Food Studio, area: City centre, at: [51.4705, -3.1830], cuisine: [indian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 12:00-21:00",
      why: "Gujarati thalis on Penarth Road" }

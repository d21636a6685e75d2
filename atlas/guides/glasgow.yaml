name: Glasgow
aka: [Glaschu]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [55.8610, -4.2540]
categories: [city]
tagline: Sandstone, Mackintosh and live music
expect: "Scotland's largest city is a Victorian grid built on shipbuilding and trade, with free museums and a gig on somewhere every night. It is rougher-edged and cheaper than Edinburgh. Rain falls on about half the days of the year, and the sights are spread between east, west and south."
highlights: [The organ recital at Kelvingrove, Tombs above the cathedral, A folk session with a dram]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [7, 8, 10, 13, 16, 18, 20, 19, 17, 13, 10, 7]
  lowC: [2, 2, 3, 5, 7, 10, 12, 12, 10, 7, 4, 2]
  rainDays: [18, 15, 14, 12, 12, 12, 13, 14, 14, 16, 17, 17]
closingDays: Jan 1,Jan 2,Dec 25,Dec 26 off
transport: { mode: metro, kmh: 20, accessMinutes: 13, advice: "The Subway is one small loop joining the centre and the West End, with short hours on Sundays. Use suburban trains for Pollok.", links: [[Pollok, City centre, train, 35], [East End, City centre, walk, 18]] }
areas:
  - { name: City centre, aka: [Merchant City], at: [55.8605, -4.2530], stay: true, about: "Banks and warehouses on an American-looking grid." }
  - { name: West End, aka: [Finnieston], at: [55.8710, -4.2910], stay: true, about: "Parks, tenements and restaurants round the university." }
  - { name: East End, at: [55.8600, -4.2360], about: "The medieval High Street and the markets below it." }
  - { name: Pollok, at: [55.8300, -4.3080], about: "A country estate on the south side." }
hubs:
  - { name: Glasgow Airport, is: airport, code: GLA, at: [55.8645, -4.4320], by: bus, minutes: 30, how: "The 500 express bus runs to Buchanan bus station." }
  - { name: Glasgow Central, is: station, at: [55.8597, -4.2580], by: walk, minutes: 6, how: "Trains from England end here, a short walk from Queen Street for the north." }
dishes:
  - { name: haggis with neeps and tatties, for: meal, about: "Spiced offal and oats with mashed swede and potato." }
  - { name: a roll and square sausage, for: snack, about: "A flat slice of sausage meat in a crisp morning roll." }
  - { name: Cullen skink, for: meal, about: "Smoked haddock and potato soup." }
sights:
  - { name: Kelvingrove Art Gallery and Museum, is: museum, area: West End, at: [55.8686, -4.2906], fame: 5, minutes: 130, tags: [art, history], setting: indoor, price: 0, hours: "10:00-17:00; Fr,Su 11:00-17:00", kids: great,
      why: "A Spitfire, an elephant and a Dalí", about: "A red sandstone palace mixes everything, with an organ recital most days at one." }
  - { name: Glasgow Cathedral, is: church, area: East End, at: [55.8630, -4.2346], fame: 5, minutes: 45, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 10:00-16:00; Su 13:00-16:00",
      why: "Gothic that survived the Reformation", about: "St Mungo's tomb lies among the pillars of the lower church." }
  - { name: Glasgow Necropolis, is: viewpoint, area: East End, at: [55.8624, -4.2320], fame: 4, minutes: 50, tags: [history, views], setting: outdoor, price: 0, hours: "07:00-16:30", effort: moderate, daylight: true, everyDay: true,
      why: "A hill of merchants' monuments", about: "John Knox glares from a column at the top." }
  - { name: University of Glasgow cloisters, is: landmark, area: West End, at: [55.8717, -4.2884], fame: 4, minutes: 40, tags: [architecture], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "A forest of Gothic columns", about: "Gilbert Scott's undercroft joins two quadrangles on Gilmorehill." }
  - { name: Riverside Museum, is: museum, area: West End, at: [55.8652, -4.3062], fame: 4, minutes: 110, tags: [science, history], setting: indoor, price: 0, hours: "10:00-17:00; Fr,Su 11:00-17:00", kids: great,
      why: "Trams under Zaha Hadid's zigzag", about: "A rebuilt street runs through the transport collection, and a tall ship is moored outside." }
  - { name: Burrell Collection, is: gallery, area: Pollok, at: [55.8308, -4.3075], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00; Fr,Su 11:00-17:00",
      why: "A shipowner's hoard in the woods", about: "Tapestries, Chinese ceramics and Degas stand against glass walls." }
  - { name: Pollok Country Park, is: park, area: Pollok, at: [55.8285, -4.3120], fame: 3, minutes: 60, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Highland cattle within the city", about: "Paths follow the White Cart through old woodland." }
  - { name: Mackintosh House, aka: [Hunterian Art Gallery], is: museum, area: West End, at: [55.8730, -4.2888], fame: 3, minutes: 60, tags: [architecture, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "The designer's white rooms", about: "His home is reassembled beside a large collection of Whistlers." }
  - { name: Gallery of Modern Art, is: gallery, area: City centre, at: [55.8601, -4.2522], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00; Fr,Su 11:00-17:00",
      why: "Behind the duke in the traffic cone", about: "A tobacco lord's mansion now shows contemporary work." }
  - { name: Glasgow Botanic Gardens, aka: [Kibble Palace], is: garden, area: West End, at: [55.8785, -4.2900], fame: 3, minutes: 50, tags: [nature], setting: mixed, price: 0, hours: "10:00-16:00",
      why: "Tree ferns under a glass dome", about: "The gardens slope to the Kelvin at the top of Byres Road." }
  - { name: The Barras, is: market, area: East End, at: [55.8550, -4.2368], fame: 2, minutes: 55, tags: [shopping, local-life], setting: mixed, price: 0, hours: "Sa,Su 10:00-16:00", best: morning,
      why: "Junk and patter by the ballroom", about: "Old traders and young makers share the sheds." }
  - { name: The Pot Still, is: nightlife, area: City centre, at: [55.8628, -4.2580], fame: 3, minutes: 70, tags: [nightlife, food], setting: indoor, price: 2, hours: "11:00-24:00", best: evening, kids: no,
      why: "Hundreds of malts and good advice", about: "Staff climb a ladder for the top shelves of this Hope Street pub." }
eateries:
  - { name: Ubiquitous Chip, area: West End, at: [55.8748, -4.2932], cuisine: [scottish], price: 4, serves: [lunch, dinner], hours: "We-Su 12:00-14:30,17:00-21:30", book: advised,
      why: "Venison haggis on Ashton Lane" }
  - { name: Mother India's Cafe, area: West End, at: [55.8675, -4.2920], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:30",
      why: "Small curries opposite Kelvingrove" }
  - { name: Café Gandolfi, area: City centre, at: [55.8582, -4.2440], cuisine: [scottish], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "Tu-Sa 09:00-21:30; Su 09:00-17:00",
      why: "Cullen skink at sculpted tables" }
  - { name: Mackintosh Tearooms, aka: [Mackintosh at the Willow], area: City centre, at: [55.8650, -4.2612], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "10:00-16:30",
      why: "Tea on high-backed chairs of 1903" }
  - { name: Mono, area: City centre, at: [55.8558, -4.2470], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:00",
      why: "A vegan bar with a record shop" }

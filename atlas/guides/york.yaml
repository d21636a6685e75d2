name: York
aka: [Jorvik, Eboracum]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [53.9600, -1.0825]
categories: [city]
tagline: Romans, Vikings and a wall to walk
expect: "York packs two thousand years inside walls that take two hours to circle. Its lanes are jammed on Saturdays, race days and throughout the Christmas market, and entry fees add up. The Ouse floods the riverside paths in most winters without closing the town."
highlights: [Medieval glass in the Minster, The walls from Bootham Bar to Monk Bar, Mallard at the railway museum]
bestMonths: [4, 5, 6, 7, 9]
nights: [2, 3]
climate:
  highC: [7, 8, 11, 13, 17, 19, 22, 21, 18, 14, 10, 7]
  lowC: [1, 1, 2, 4, 7, 10, 12, 12, 10, 7, 4, 1]
  rainDays: [11, 10, 9, 9, 9, 9, 10, 10, 9, 11, 12, 12]
closingDays: Dec 25,Dec 26 off
transport: { mode: bus, kmh: 14, accessMinutes: 12, advice: "Everything is within a twenty-minute walk. Drivers should use the park-and-ride sites on the ring road." }
areas:
  - { name: Minster quarter, at: [53.9615, -1.0835], stay: true, about: "The Roman fortress site and the lanes round it." }
  - { name: Castle quarter, at: [53.9565, -1.0790], stay: true, about: "The Viking town between the Ouse and the Foss." }
hubs:
  - { name: York station, is: station, at: [53.9580, -1.0930], by: walk, minutes: 12, how: "Follow the wall and cross Lendal Bridge." }
  - { name: Manchester Airport, is: airport, code: MAN, at: [53.3650, -2.2727], by: train, minutes: 130, how: "Direct trains cross the Pennines in under two hours." }
dishes:
  - { name: Yorkshire pudding, for: meal, about: "Risen batter with roast beef and gravy." }
  - { name: a fat rascal, for: snack, diets: [vegetarian], about: "A fruit scone with a cherry and almond face." }
  - { name: parkin, for: snack, about: "Sticky ginger cake made with oatmeal." }
sights:
  - { name: York Minster, is: church, area: Minster quarter, at: [53.9622, -1.0825], fame: 5, minutes: 100, tags: [architecture, religion], setting: indoor, price: 2, hours: "Mo-Sa 09:30-16:00; Su 12:45-14:30",
      why: "A window the size of a tennis court", about: "The Gothic cathedral stands over the Roman headquarters, visible in its undercroft." }
  - { name: The Shambles, is: quarter, area: Minster quarter, at: [53.9594, -1.0801], fame: 5, minutes: 40, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Timber houses that almost touch", about: "The butchers' street keeps its meat hooks, with a daily market behind." }
  - { name: City walls, aka: [York city walls, Bootham Bar], is: landmark, area: Minster quarter, at: [53.9629, -1.0851], fame: 4, minutes: 60, tags: [history, views], setting: outdoor, price: 0, hours: "08:00-15:30; Apr-Sep 08:00-18:30", effort: moderate,
      why: "England's longest medieval circuit", about: "Some stretches have no inner railing, and all close in ice." }
  - { name: National Railway Museum, is: museum, area: Minster quarter, at: [53.9603, -1.0965], fame: 4, minutes: 140, tags: [science, history], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "Mallard and a bullet train", about: "Royal carriages and record-breakers fill two halls behind the station." }
  - { name: Jorvik Viking Centre, is: museum, area: Castle quarter, at: [53.9573, -1.0803], fame: 4, minutes: 65, tags: [history], setting: indoor, price: 2, hours: "10:00-16:00", kids: great, book: advised,
      why: "Ride through the year 960, smells and all", about: "The street is rebuilt on the spot where it was dug up." }
  - { name: York Castle Museum, is: museum, area: Castle quarter, at: [53.9553, -1.0783], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00; Mo 11:00-17:00", kids: great,
      why: "A Victorian street inside a prison", about: "Shops and parlours lead down to the cells where Dick Turpin was held." }
  - { name: Clifford's Tower, is: castle, area: Castle quarter, at: [53.9558, -1.0800], fame: 3, minutes: 40, tags: [history, views], setting: mixed, price: 2, hours: "10:00-16:00", effort: moderate,
      why: "A roof deck on the Conqueror's mound", about: "York's Jews died in an earlier tower here in the massacre of 1190." }
  - { name: Museum Gardens, aka: [St Mary's Abbey], is: garden, area: Minster quarter, at: [53.9615, -1.0875], fame: 3, minutes: 40, tags: [nature, history], setting: outdoor, price: 0, hours: "10:30-17:00",
      why: "Abbey ruins on a riverside lawn", about: "A corner tower of the Roman fortress stands near the gate." }
  - { name: York Art Gallery, is: gallery, area: Minster quarter, at: [53.9629, -1.0863], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "We-Su 10:00-17:00",
      why: "A wall of pots sorted by colour", about: "It holds a leading collection of British studio ceramics." }
  - { name: Merchant Adventurers' Hall, is: museum, area: Castle quarter, at: [53.9578, -1.0787], fame: 3, minutes: 45, tags: [history, architecture], setting: indoor, price: 1, hours: "Su-Fr 10:00-16:00; Sa 10:00-13:00",
      why: "An oak guildhall with sloping floors", about: "The traders who built it in 1357 have successors who still meet here." }
  - { name: York's Chocolate Story, is: museum, area: Minster quarter, at: [53.9602, -1.0803], fame: 3, minutes: 80, tags: [food, history], setting: indoor, price: 3, hours: "10:00-17:00", kids: great, book: advised,
      why: "The Quakers behind the KitKat", about: "A guided tour ends with making a lolly." }
  - { name: Ghost walk, is: activity, area: Castle quarter, at: [53.9572, -1.0830], fame: 3, minutes: 80, tags: [history], setting: outdoor, price: 2, hours: "20:00-21:30", best: evening,
      why: "Tall tales in dark alleys", about: "The longest-running walk starts outside the King's Arms by Ouse Bridge." }
eateries:
  - { name: Bettys, area: Minster quarter, at: [53.9601, -1.0846], cuisine: [cafe, british], price: 3, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-17:00",
      why: "Tea in an ocean-liner interior" }
  - { name: House of Trembling Madness, area: Minster quarter, at: [53.9613, -1.0830], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-22:00", kids: dull,
      why: "Pies in a beamed Stonegate loft" }
  - { name: Skosh, area: Castle quarter, at: [53.9570, -1.0897], cuisine: [small-plates], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Sa 12:00-14:00,17:30-21:30", book: required,
      why: "Inventive small plates on Micklegate" }
  - { name: Drake's Fisheries, area: Minster quarter, at: [53.9608, -1.0808], cuisine: [fish-and-chips], price: 1, serves: [lunch, dinner], hours: "11:30-20:00", kids: great,
      why: "Haddock fried in dripping" }

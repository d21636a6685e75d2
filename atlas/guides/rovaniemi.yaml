name: Rovaniemi
aka: [Finnish Lapland]
depth: short
country: FI
region: europe
timeZone: Europe/Helsinki
at: [66.5025, 25.7300]
categories: [adventure]
rhythm: nature
tagline: Santa's address on the Arctic Circle
expect: >-
  Lapland's capital is a plain modern town, rebuilt after 1944, that lives on Christmas, snow and the forest around it.
  December is booked out months ahead at steep prices, with about three hours of daylight. The northern lights need dark, clear skies and are never certain; in June the sun does not set.
highlights: [Meeting Santa on the Arctic Circle, Watching for the aurora by the river, Sausages over a fire on Ounasvaara]
bestMonths: [1, 2, 3, 9, 12]
nights: [3, 4]
climate:
  highC: [-7, -7, -2, 4, 11, 17, 20, 17, 11, 3, -2, -5]
  lowC: [-14, -13, -9, -3, 3, 9, 12, 10, 5, -1, -7, -11]
  rainDays: [10, 9, 8, 7, 8, 9, 10, 9, 9, 10, 12, 11]
transport: { mode: taxi, kmh: 40, accessMinutes: 10, advice: "The centre is walkable and bus 8 goes to Santa Claus Village. Taxis are costly, and most excursions collect you and lend thermal suits." }
areas:
  - { name: Town Centre, at: [66.5025, 25.7300], stay: true, about: "Hotels and tour offices where two rivers meet." }
  - { name: Arctic Circle, at: [66.5435, 25.8470], stay: true, about: "Cabins and Christmas attractions eight kilometres north-east." }
  - { name: Ounasvaara, at: [66.5030, 25.7900], about: "A forested ski hill across the Kemijoki." }
hubs:
  - { name: Rovaniemi Airport, is: airport, code: RVN, at: [66.5590, 25.8300], by: taxi, minutes: 15, how: "Taxis and a shuttle bus meet flights." }
  - { name: Rovaniemi station, is: station, at: [66.4980, 25.7050], by: walk, minutes: 20, how: "Sleepers from Helsinki arrive just south-west of the centre." }
dishes:
  - { name: sautéed reindeer, for: meal, about: "Thin shavings on mashed potato with lingonberries and pickle." }
  - { name: leipäjuusto, for: snack, about: "Warm squeaky cheese with cloudberry jam." }
  - { name: hot berry juice, for: drink, diets: [vegetarian, vegan], about: "Poured from a flask on every winter outing." }
sights:
  - { name: Santa Claus Village, is: theme-park, area: Arctic Circle, at: [66.5436, 25.8472], fame: 5, minutes: 150, tags: [shopping, local-life], setting: mixed, price: 0, hours: "10:00-17:00", best: morning, kids: great,
      why: "Santa is in every day of the year", about: "Log shops, a post office and a painted Arctic Circle line.", tip: "Meeting him is free, but only the official photograph is allowed and it is dear." }
  - { name: Arktikum, is: museum, area: Town Centre, at: [66.5080, 25.7257], fame: 5, minutes: 120, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Dec 24 off", kids: great,
      why: "Sámi life and Arctic science", about: "A long glass gallery pointing north, with the story of the town's burning." }
  - { name: Reindeer sleigh ride, aka: [Santa Claus Reindeer], is: activity, area: Arctic Circle, at: [66.5445, 25.8490], fame: 4, minutes: 40, tags: [animals], setting: outdoor, price: 3, hours: "Dec-Mar 10:00-16:00", kids: great,
      why: "A slow loop through snowy pines", about: "Herders lead short rides under blankets from the edge of the village." }
  - { name: Husky Park, is: activity, area: Arctic Circle, at: [66.5430, 25.8520], fame: 4, minutes: 60, tags: [animals, adventure], setting: outdoor, price: 3, hours: "Dec-Mar 10:00-16:00", kids: great,
      why: "Meet sled dogs and take a short run", about: "A kennel of Siberian huskies, with rides paid for by distance." }
  - { name: SantaPark, is: theme-park, area: Arctic Circle, at: [66.5395, 25.8000], fame: 4, minutes: 180, tags: [adventure], setting: indoor, price: 4, hours: "Nov 15-Jan 6 10:00-17:00", kids: great, book: advised,
      why: "Elf school in a cavern", about: "Shows, gingerbread icing and a small train deep inside a hill." }
  - { name: Ounasvaara lookout trail, aka: [Ounasvaara], is: hike, area: Ounasvaara, at: [66.5010, 25.7950], fame: 4, minutes: 110, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A tower and a fire shelter in the pines", about: "Marked paths cross the hilltop, with one kept for walkers in winter." }
  - { name: Arctic Garden aurora watch, is: viewpoint, area: Town Centre, at: [66.5100, 25.7230], fame: 4, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "Sep-Mar 20:30-02:00", best: evening,
      why: "Dark northern sky a walk from town", about: "The riverbank behind Arktikum faces away from the street lights.", tip: "Stay off the river ice, which is thin where the current runs." }
  - { name: Korundi, aka: [Rovaniemi Art Museum], is: gallery, area: Town Centre, at: [66.5020, 25.7170], fame: 3, minutes: 60, tags: [art, music], setting: indoor, price: 2, hours: "Tu-Su 11:00-18:00; Dec 24,Dec 25 off",
      why: "Northern art in a post-bus depot", about: "One of few buildings to outlast the war, shared with Lapland's chamber orchestra." }
  - { name: Snowman World, is: activity, area: Arctic Circle, at: [66.5420, 25.8450], fame: 3, minutes: 100, tags: [adventure], setting: mixed, price: 3, hours: "Dec 15-Mar 15 12:00-17:00", kids: great,
      why: "Tube slides and halls of ice", about: "A snow playground and ice bar built afresh each winter." }
  - { name: Rovaniemi Church, is: church, area: Town Centre, at: [66.4947, 25.7290], fame: 2, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "Jun-Aug Mo-Fr 10:00-16:00",
      why: "An altar fresco set in Lapland", about: "Built in 1950, with reindeer among the biblical figures." }
  - { name: Lumberjack's Candle Bridge, aka: [Jätkänkynttilä], is: landmark, area: Town Centre, at: [66.5045, 25.7440], fame: 2, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Wide skies over the Kemijoki", about: "The light on its pylon recalls the loggers who floated timber here." }
eateries:
  - { name: Nili, area: Town Centre, at: [66.5030, 25.7350], cuisine: [finnish], price: 4, serves: [dinner], hours: "Mo-Sa 17:00-22:00", book: advised, why: "Reindeer and char among antlers" }
  - { name: Cafe & Bar 21, area: Town Centre, at: [66.5010, 25.7310], cuisine: [cafe], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "12:00-20:30", why: "Savoury waffles and big salads" }
  - { name: Santa's Salmon Place, area: Arctic Circle, at: [66.5428, 25.8462], cuisine: [seafood], price: 3, serves: [lunch], hours: "12:00-16:00", why: "Salmon over a fire in a tent" }
  - { name: Roka, area: Town Centre, at: [66.5005, 25.7345], cuisine: [bistro], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-21:00", why: "Hot sandwiches and a short bistro list" }

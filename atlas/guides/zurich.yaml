name: Zurich
aka: [Zürich, Zurigo, Zuerich]
depth: short
country: CH
region: europe
timeZone: Europe/Zurich
at: [47.3730, 8.5410]
categories: [city]
tagline: Bankers who swim at lunchtime
expect: "Switzerland's largest city has a well-kept old town where a clear river leaves the lake, and in summer everyone gets into both. Everything works and everything is expensive, though the fountains are drinkable. Shops close on Sundays, and low cloud can sit for weeks in winter. Pay in francs."
highlights: [Chagall's windows in the Fraumünster, A dip from a wooden bathhouse, The Alps from the Uetliberg]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [4, 5, 10, 15, 19, 22, 24, 24, 19, 14, 8, 4]
  lowC: [-1, -1, 2, 5, 9, 13, 15, 14, 11, 7, 3, 0]
  rainDays: [10, 9, 11, 10, 12, 12, 12, 12, 10, 10, 10, 11]
closingDays: Dec 25 off
transport: { mode: tram, kmh: 17, accessMinutes: 9, advice: "A zone 110 ticket covers trams, trains and short boat hops. Buy before boarding; the airport and Uetliberg need extra zones.", links: [[Uetliberg, Old Town, train, 45], [Uetliberg, Lakeside, train, 50], [Uetliberg, Zürich West, train, 50], [Uetliberg, Kilchberg, train, 70], [Uetliberg, Zürichberg, train, 70]] }
areas:
  - { name: Old Town, aka: [Altstadt], at: [47.3725, 8.5420], stay: true, about: "Guild houses on both banks of the Limmat." }
  - { name: Lakeside, at: [47.3570, 8.5420], stay: true, about: "Parks and lidos in Enge and Seefeld." }
  - { name: Zürich West, at: [47.3870, 8.5220], about: "Former factories along the railway." }
  - { name: Uetliberg, at: [47.3500, 8.4915], about: "The wooded ridge to the west." }
  - { name: Zürichberg, at: [47.3850, 8.5740], about: "The hill at the end of tram 6." }
  - { name: Kilchberg, at: [47.3185, 8.5515], about: "A lakeside suburb that smells of cocoa." }
hubs:
  - { name: Zurich Airport, is: airport, code: ZRH, at: [47.4505, 8.5620], by: train, minutes: 28, how: "Trains leave every few minutes and take about twelve." }
  - { name: Zürich Hauptbahnhof, is: station, at: [47.3779, 8.5403], by: walk, minutes: 9, how: "Bahnhofstrasse starts at the main door." }
dishes:
  - { name: Zürcher Geschnetzeltes, for: meal, about: "Sliced veal in cream sauce, with rösti." }
  - { name: Bircher muesli, for: snack, diets: [vegetarian], about: "Soaked oats and grated apple, invented at a clinic here." }
  - { name: Luxemburgerli, for: snack, diets: [vegetarian], about: "Very small, light macarons." }
sights:
  - { name: Old Town and Lindenhof, aka: [Lindenhof, Niederdorf], is: quarter, area: Old Town, at: [47.3730, 8.5408], fame: 5, minutes: 80, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Painted oriels and a river terrace", about: "Lanes drop from the Roman fort site and climb again through Niederdorf." }
  - { name: Lake Zurich cruise, is: boat, area: Old Town, at: [47.3657, 8.5412], fame: 5, minutes: 95, tags: [views], setting: mixed, price: 2, hours: "11:00-16:00; Apr-Oct 15 10:00-19:00", kids: great,
      why: "Villas, vines and distant snow", about: "The short round trip from Bürkliplatz uses ordinary zone tickets." }
  - { name: Grossmünster, is: church, area: Old Town, at: [47.3701, 8.5440], fame: 4, minutes: 40, tags: [religion, views], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00; Su 12:30-17:00",
      why: "Zwingli's twin-towered pulpit", about: "Windows of sliced agate light the stripped nave." }
  - { name: Fraumünster, is: church, area: Old Town, at: [47.3697, 8.5412], fame: 4, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Five tall windows by Chagall", about: "He made them in his eighties for the abbey choir." }
  - { name: Kunsthaus Zürich, is: gallery, area: Old Town, at: [47.3703, 8.5482], fame: 4, minutes: 140, tags: [art], setting: indoor, price: 3, hours: "Tu-Su 10:00-18:00",
      why: "Rooms of Giacometti and Munch", about: "A tunnel joins the old building to Chipperfield's extension." }
  - { name: Swiss National Museum, aka: [Landesmuseum], is: museum, area: Old Town, at: [47.3791, 8.5405], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "How the cantons became a country", about: "A mock castle holds panelled rooms, pikes and sledges." }
  - { name: Lindt Home of Chocolate, is: museum, area: Kilchberg, at: [47.3182, 8.5512], fame: 4, minutes: 95, tags: [food], setting: indoor, price: 2, hours: "10:00-18:00", kids: great, book: required,
      why: "A nine-metre fountain, and tastings", about: "Tickets for the factory's museum go weeks ahead." }
  - { name: Uetliberg summit, is: viewpoint, area: Uetliberg, at: [47.3496, 8.4914], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Often above the winter fog", about: "The top is ten minutes' walk from the S10 terminus." }
  - { name: Zurich Zoo, is: zoo, area: Zürichberg, at: [47.3850, 8.5740], fame: 3, minutes: 210, tags: [animals], setting: mixed, price: 3, hours: "09:00-17:00", kids: great, everyDay: true,
      why: "A Madagascan forest under one roof", about: "Elephants can sometimes be watched swimming." }
  - { name: Museum Rietberg, is: gallery, area: Lakeside, at: [47.3590, 8.5303], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Asian and African art in a park", about: "Galleries lie beneath the villa where Wagner was a guest." }
  - { name: Seebad Utoquai, is: activity, area: Lakeside, at: [47.3617, 8.5470], fame: 3, minutes: 90, tags: [wellness, local-life], setting: outdoor, price: 1, hours: "May 15-Sep 15 09:00-19:00",
      why: "Lake bathing from decks of 1890", about: "The water is deep, and there are men's, women's and mixed sections." }
  - { name: Im Viadukt, is: market, area: Zürich West, at: [47.3877, 8.5263], fame: 2, minutes: 50, tags: [shopping, food], setting: mixed, price: 0, hours: "Mo-Sa 11:00-18:00",
      why: "Shops in the railway arches", about: "A food hall fills the fork between two lines." }
eateries:
  - { name: Haus Hiltl, area: Old Town, at: [47.3733, 8.5367], cuisine: [vegetarian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 08:00-22:00; Su 10:00-22:00",
      why: "Vegetarian since 1898, sold by weight" }
  - { name: Zeughauskeller, area: Old Town, at: [47.3704, 8.5399], cuisine: [swiss], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", kids: great,
      why: "Sausages in the medieval arsenal" }
  - { name: Kronenhalle, area: Old Town, at: [47.3676, 8.5457], cuisine: [swiss], price: 4, serves: [lunch, dinner], hours: "12:00-23:00", book: required, kids: dull,
      why: "Veal beneath real Mirós" }
  - { name: Sternen Grill, area: Old Town, at: [47.3672, 8.5457], cuisine: [sausages], price: 1, serves: [lunch, dinner, snack], hours: "11:00-23:00",
      why: "Bratwurst with eye-watering mustard" }
  - { name: Sprüngli, area: Old Town, at: [47.3695, 8.5392], cuisine: [cafe], price: 3, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 08:30-18:00",
      why: "Hot chocolate on Paradeplatz" }

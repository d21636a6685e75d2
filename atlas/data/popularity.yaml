# Model-written: the guides that most travellers think of, in the order that Explore shows them.
# The best known come first, with regions and kinds of trip mixed. Guides that are not listed follow.
>-
  paris, tokyo, rome, bali, new-york, lisbon, bangkok, barcelona, cape-town, kyoto, london, santorini,
  sydney, istanbul, rio-de-janeiro, marrakesh, amsterdam, dubai, reykjavik, mexico-city, amalfi-coast,
  singapore, queenstown, prague, cancun, venice, seoul, cusco, banff, florence, phuket, san-francisco,
  vienna, buenos-aires, hong-kong, dubrovnik, maui, cairo, edinburgh, hanoi, zanzibar, budapest,
  los-angeles, athens, tromso, chiang-mai, seville, vancouver, petra, copenhagen, mauritius, berlin,
  miami, porto, melbourne, mallorca, hoi-an, new-orleans, dolomites, cartagena, madrid, honolulu, osaka,
  interlaken, la-fortuna, dublin, krabi, las-vegas, madeira, taipei, nice, cairns, krakow, yellowstone,
  tenerife, beijing, stockholm, oaxaca, algarve, victoria-falls, naples, chicago, shanghai, malta,
  luang-prabang, munich, delhi, lofoten, toronto, milan, kuala-lumpur, kotor, washington, muscat,
  tbilisi, san-pedro-de-atacama, ljubljana, hobart, sao-miguel, tallinn, siem-reap, orlando, male,
  jaipur, cappadocia, havana, mykonos, tulum, split, salzburg, goa, montreal, auckland, barbados, bruges,
  ibiza, granada, koh-samui, lima, valencia, ho-chi-minh-city, boston, antalya, lake-como, mahe, tahiti,
  punta-cana, nairobi, galapagos, cinque-terre, bologna, zermatt, san-diego, medellin, el-nido, bergen,
  kathmandu, abu-dhabi, nashville, nadi, saint-lucia, san-juan, helsinki, oslo, penang, quebec-city
